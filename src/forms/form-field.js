import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** The label, hint and error around one control. */
export function FormField({ children, errorMessage, hint, isOptional = false, label }) {
  const { t } = useTranslation();

  return (
    <Column style={styles.field}>
      <Text variant="bodyStrong">
        {label}
        {isOptional ? <Text color="textSecondary"> {t('forms.optional')}</Text> : null}
      </Text>
      {children}
      {hint && !errorMessage ? (
        <Text color="textSecondary" variant="detail">
          {hint}
        </Text>
      ) : null}
      <FieldError label={label} message={errorMessage} />
    </Column>
  );
}

export function FieldError({ label, message }) {
  useAnnouncement(message ? `${label}: ${message}` : null);

  return message ? (
    <Row align="flex-start" gap="xxs" role="alert">
      <Icon color="danger" name="alert-circle" size={20} />
      <Text color="danger" variant="detail">
        {message}
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
