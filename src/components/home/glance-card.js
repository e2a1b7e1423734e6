import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** One of the half-width cards on Home. `children` are its main value, and `label` is its spoken sentence. */
export function GlanceCard({ children, detail, icon, label, title, onPress }) {
  const isNarrow = useIsNarrow();

  return (
    <Card aria-label={label} gap="xxs" style={[styles.card, isNarrow && styles.fullWidth]} onPress={onPress}>
      <Row gap="xxs">
        <Icon name={icon} size={22} />
        <Text variant="bodyStrong">{title}</Text>
      </Row>
      {children}
      <Text color="textSecondary" variant="detail">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, justifyContent: 'space-between' },
  fullWidth: { flexBasis: '100%' },
});
