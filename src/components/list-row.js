import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/theme';

const MIN_TEXT_WIDTH = 110;
// Above this, even a trailing icon would move below the text.
const MAX_WIDTH_SCALE = 1.7;

/** `trailing` moves below the text when both do not fit. `children` go under the subtitle. */
export function ListRow({
  children,
  leading,
  subtitle,
  title,
  titleColor,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      style={[styles.row, Boolean(subtitle) && styles.twoLineRow]}
      {...(onPress && { onPress: () => onPress() })}
      {...props}
    >
      {leading}
      <Row flex={1} style={styles.content} wrap>
        <Column basis={MIN_TEXT_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE)}>
          <Text color={titleColor} variant="bodyStrong">
            {title}
          </Text>
          {subtitle ? (
            <Text color="textSecondary" variant="detail">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {trailing}
      </Row>
      {hasChevron ? <Icon color="textSecondary" name="chevron-right" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: SPACING.xs, rowGap: SPACING.xxs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: 56, paddingVertical: SPACING.xs },
  twoLineRow: { minHeight: 64, paddingVertical: 10 },
});
