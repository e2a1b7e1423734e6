import { isHighPain } from '@bendwell/domain/flags';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout';
import { Text } from '@/components/text';

const MIN_MODERATE_PAIN = 4;

/** "3 out of 10" with its word. `pain` is null while unanswered. */
export function PainValue({ pain }) {
  const { t } = useTranslation('diary');
  const color = isHighPain(pain) ? 'danger' : 'primary';

  return (
    <Row accessible align="baseline" gap="xs" wrap>
      <Text color={pain === null ? 'textSecondary' : color} variant="metric">
        {pain ?? '–'}
      </Text>
      <Row basis="auto">
        <Text color="textSecondary">{t(pain === null ? 'pain.unanswered' : 'pain.outOfTen')}</Text>
      </Row>
      {pain === null ? null : (
        <Text color={color} variant="bodyBold">
          {t(`pain.levels.${getPainLevel(pain)}`)}
        </Text>
      )}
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
