import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, RADII } from '@/theme';
import { clampToRange } from '@/utils/clamp-to-range';

export function Stepper({ formatValue = String, label, range, step = 1, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeBy(difference) {
    const nextValue = clampToRange(value + difference, range);

    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        disabled={value <= range.min}
        icon="minus"
        label={t('actions.decrease', { label })}
        style={styles.button}
        onPress={() => changeBy(-step)}
      />
      <Text
        align="center"
        aria-label={`${label}: ${formatValue(value)}`}
        maxFontSizeMultiplier={1.5}
        style={styles.value}
        variant="title3"
      >
        {formatValue(value)}
      </Text>
      <IconButton
        disabled={value >= range.max}
        icon="plus"
        label={t('actions.increase', { label })}
        style={styles.button}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { borderRadius: RADII.control },
  stepper: { backgroundColor: colors.background, borderRadius: RADII.control },
  value: { minWidth: 40, paddingHorizontal: 4 },
}));
