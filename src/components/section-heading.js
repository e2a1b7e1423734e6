import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/theme';

export function SectionHeading({ children, detail, title }) {
  return (
    <Row gap="xs" justify="space-between" style={styles.heading} wrap>
      <Text role="heading" variant="title3">
        {title}
      </Text>
      {detail ? (
        <Text color="textSecondary" style={styles.detail} variant="detail">
          {detail}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: '100%' },
  heading: { paddingHorizontal: SPACING.xxs, paddingTop: 6 },
});
