import { Divider } from '@rneui/themed';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { makeStyles, RADII, SPACING } from '@/theme';

const PADDING_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([token, padding]) => [token, { padding }])),
);

/** With onPress the card is one button: give it an aria-label that reads as a sentence. */
export function Card({ gap = 'sm', padding = 'md', style, onPress, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, PADDING_STYLES[padding], { gap: SPACING[gap] }, style];

  return onPress ? (
    <Touchable style={cardStyle} onPress={() => onPress()} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card with a divider between each pair of children. */
export function ListCard({ children }) {
  const styles = useStyles();

  return (
    <Card gap="none" padding="none" style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function CardHeading({ children, icon, iconColor, title }) {
  return (
    <Row gap="xs" justify="space-between" wrap>
      <Row basis="auto" gap="xs">
        {icon ? <Icon color={iconColor} name={icon} /> : null}
        <Text role="heading" variant="title3">
          {title}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, mode }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    boxShadow: mode === 'light' ? '0 2px 10px rgba(18, 33, 63, 0.06)' : undefined,
  },
  list: { paddingHorizontal: SPACING.md },
}));
