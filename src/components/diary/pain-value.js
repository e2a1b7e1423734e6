import { isHighPain } from '@bendwell/domain/flags';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { TYPOGRAPHY } from '@/theme';

const MIN_MODERATE_PAIN = 4;

/** "3 out of 10" with its word. `pain` is null while unanswered. */
export function PainValue({ pain }) {
  const { t } = useTranslation('diary');
  const color = isHighPain(pain) ? 'danger' : 'primary';

  if (pain === null) {
    return (
      <Row style={{ minHeight: TYPOGRAPHY.metric.lineHeight }}>
        <Text color="textSecondary">{t('pain.unanswered')}</Text>
      </Row>
    );
  }

  return (
    <Row accessible align="baseline" gap="xs" wrap>
      <Text color={color} variant="metric">
        {pain}
      </Text>
      <Row basis="auto">
        <Text color="textSecondary">{t('pain.outOfTen')}</Text>
      </Row>
      <Text color={color} variant="bodyBold">
        {t(`pain.levels.${getPainLevel(pain)}`)}
      </Text>
    </Row>
  );
}

function getPainLevel(pain) {
  if (pain === 0) {
    return 'none';
  }

  if (isHighPain(pain)) {
    return 'severe';
  }

  return pain < MIN_MODERATE_PAIN ? 'mild' : 'moderate';
}
