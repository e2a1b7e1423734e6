import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { SPACING } from '@/theme';

/** Tells a provider who can read the resource. */
export function ResourceStatus({ resource: { audience, isPublished } }) {
  const { t } = useTranslation('library');

  return (
    <Row style={styles.row}>
      {isPublished ? (
        <StatusChip icon="eye-outline" label={t(`audiences.${audience}`)} tone="primary" />
      ) : (
        <StatusChip icon="eye-off-outline" label={t('resources.inactiveHeading')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xxs },
});
