import { PAIN_RANGE } from '@bendwell/domain/diary';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AccessibleSlider } from '@/components/accessible-slider';
import { PainValue } from '@/components/diary/pain-value';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { FieldError } from '@/forms/form-field';
import { makeStyles, RADII } from '@/theme';
import { clampToRange } from '@/utils/clamp-to-range';

const THUMB_SIZE = 32;
const PAIN_VALUES = Array.from({ length: PAIN_RANGE.max + 1 }, (_, pain) => pain);

export function PainSlider({ control }) {
  const { t } = useTranslation('diary');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'pain' });
  const pain = field.value;

  function changePainBy(difference) {
    const nextPain = clampToRange((pain ?? PAIN_RANGE.min) + difference, PAIN_RANGE);

    field.onChange(nextPain);
    AccessibilityInfo.announceForAccessibility(t('pain.spokenValue', { value: nextPain }));
  }

  return (
    <Column gap="xxs">
      <PainValue pain={pain} />
      {/* Touching the thumb at 0 fires onSlidingComplete only. */}
      <AccessibleSlider
        label={t('pain.label')}
        maximumValue={PAIN_RANGE.max}
        minimumValue={PAIN_RANGE.min}
        sliderStyle={styles.nativeSlider}
        step={1}
        testID="pain-slider"
        thumbSize={THUMB_SIZE}
        value={pain ?? PAIN_RANGE.min}
        valueText={pain === null ? t('function.unanswered') : t('pain.spokenValue', { value: pain })}
        onAdjust={changePainBy}
        onSlidingComplete={field.onChange}
        onValueChange={field.onChange}
      >
        <SliderTrack pain={pain} />
      </AccessibleSlider>
      <Row aria-hidden justify="space-between" style={styles.numerals}>
        {PAIN_VALUES.map((value) => (
          <Text
            key={value}
            align="center"
            color={value === pain ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
            style={styles.numeral}
            variant={value === pain ? 'chip' : 'detail'}
          >
            {value}
          </Text>
        ))}
      </Row>
      <Row justify="space-between">
        {['none', 'moderate', 'worst'].map((level) => (
          <Text key={level} color="textSecondary" maxFontSizeMultiplier={1.3} variant="detail">
            {t(`pain.levels.${level}`)}
          </Text>
        ))}
      </Row>
      <Row gap="xs" style={styles.buttons}>
        <IconButton
          disabled={pain === PAIN_RANGE.min}
          icon="minus"
          label={t('pain.decrease')}
          style={styles.button}
          onPress={() => changePainBy(-1)}
        />
        <IconButton
          disabled={pain === PAIN_RANGE.max}
          icon="plus"
          label={t('pain.increase')}
          style={styles.button}
          onPress={() => changePainBy(1)}
        />
      </Row>
      <FieldError label={t('pain.label')} message={fieldState.error?.message} />
    </Column>
  );
}

// The native slider has no unanswered state, so this draws the track, and the thumb only once there is an answer.
function SliderTrack({ pain }) {
  const styles = useStyles();
  const position = `${(100 * pain) / PAIN_RANGE.max}%`;

  return (
    <View aria-hidden style={styles.travel}>
      <View style={styles.track} />
      {pain === null ? null : <View style={[styles.track, styles.filledTrack, { width: position }]} />}
      <Row justify="space-between" style={styles.ticks}>
        {PAIN_VALUES.map((value) => (
          <View key={value} style={[styles.tick, value < pain && styles.filledTick]} />
        ))}
      </Row>
      {pain === null ? null : <View style={[styles.thumb, { left: position }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { borderRadius: RADII.control, flex: 1 },
  buttons: { marginTop: 6 },
  filledTick: { backgroundColor: colors.onPrimary },
  filledTrack: { backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is under 0.01.
  nativeSlider: { opacity: 0.011 },
  numeral: { width: 22 },
  numerals: { marginHorizontal: THUMB_SIZE / 2 - 11, marginTop: -8 },
  thumb: {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
    borderWidth: 4,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    position: 'absolute',
    width: THUMB_SIZE,
  },
  tick: { backgroundColor: colors.textSecondary, borderRadius: 2, height: 4, width: 4 },
  ticks: { marginHorizontal: -2 },
  track: { backgroundColor: colors.track, borderRadius: 4, height: 8, left: -5, position: 'absolute', right: -5 },
  travel: { flex: 1, justifyContent: 'center', marginHorizontal: THUMB_SIZE / 2 },
}));
