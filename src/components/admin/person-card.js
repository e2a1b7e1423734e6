import { Divider } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';

/** `details` is [{ label, text }]. `children` go below them. */
export function PersonCard({ children, chip, details, user }) {
  const { t } = useTranslation('admin');

  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.displayName} size={60} tone="solid" />
        <Column flex={1} gap="xxs">
          <Text maxFontSizeMultiplier={1.5} variant="title2">
            {user.displayName}
          </Text>
          <Row gap="xxs" wrap>
            {chip}
            {user.mustChangePassword ? (
              <StatusChip icon="key-outline" label={t('chips.temporaryPassword')} tone="accent" />
            ) : null}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row align="flex-start" gap="sm" wrap>
        {[...details, { label: t('fields.email'), text: user.email }].map(({ label, text }) => (
          <Column key={label} accessible style={styles.detail}>
            <Text color="textSecondary" variant="metadata">
              {label}
            </Text>
            <Text selectable variant="bodyStrong">
              {text}
            </Text>
          </Column>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: '100%', minWidth: '46%' },
});
