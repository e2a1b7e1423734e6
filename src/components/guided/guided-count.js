import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CircularProgress } from '@/components/circular-progress';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { getPhaseDurationSec } from '@/exercises/guided-timing';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { makeStyles, RADII, SPACING, TYPOGRAPHY } from '@/theme';

const MAX_SEGMENT_COUNT = 12;
const MIN_REGULAR_HEIGHT = 800;
const MOVEMENT_PHASES = ['move', 'return'];

export function GuidedCount({ isPaused, item, nextItem, step }) {
  const { t } = useTranslation('exercises');
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const isCompact = useIsNarrow() || height < MIN_REGULAR_HEIGHT;
  const PhaseLayout = isCompact ? Row : Column;
  const textKey = `guided.phases.${isPaused ? 'paused' : step.phase}`;
  const textProps = { align: isCompact ? 'left' : 'center', maxFontSizeMultiplier: 1.4 };

  return (
    <Column gap="sm" justify="space-between" padding="md" style={styles.panel}>
      <PhaseLayout align="center" gap="sm" justify="center" style={styles.panel}>
        <PhaseRing isCompact={isCompact} isPaused={isPaused} item={item} step={step} />
        <Column flex={isCompact ? 1 : undefined}>
          <Text {...textProps} role="heading" variant={isCompact ? 'title2' : 'title1'}>
            {t(`${textKey}.title`)}
          </Text>
          <Text {...textProps} color="textSecondary">
            {t(`${textKey}.message`)}
          </Text>
        </Column>
      </PhaseLayout>
      <Row align="stretch" gap="sm">
        <Counter index={step.setIndex} labelKey="guided.set" total={item.sets} />
        <Counter index={step.repIndex} labelKey="guided.rep" total={item.reps} />
      </Row>
      <Text align="center" color="textSecondary" variant="detail">
        {nextItem ? t('guided.next', { name: nextItem.name }) : t('guided.last')}
      </Text>
    </Column>
  );
}

function PhaseRing({ isCompact, isPaused, item, step: { phase, remainingSec, repIndex } }) {
  const { t } = useTranslation('exercises');
  const isHolding = phase === 'hold' && !isPaused;
  const isMoving = MOVEMENT_PHASES.includes(phase);
  const progress = isMoving ? (repIndex + 1) / item.reps : remainingSec / getPhaseDurationSec(phase, item);

  return (
    <CircularProgress
      color={isHolding ? 'accent' : 'primary'}
      progress={isPaused ? 0 : progress}
      size={isCompact ? 104 : 160}
      strokeWidth={isCompact ? 9 : 13}
      trackColor={isHolding ? 'accentTint' : 'primaryTint'}
    >
      {isPaused ? (
        <Icon name="pause" size={isCompact ? 44 : 64} />
      ) : (
        <Column accessible align="center">
          <Text maxFontSizeMultiplier={1} variant={isCompact ? 'metric' : 'display'}>
            {isMoving ? repIndex + 1 : remainingSec}
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1} variant="detail">
            {isMoving ? t('guided.ofTotal', { total: item.reps }) : t('guided.seconds', { count: remainingSec })}
          </Text>
        </Column>
      )}
    </CircularProgress>
  );
}

function Counter({ index, labelKey, total }) {
  const { t } = useTranslation('exercises');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const segments =
    total > MAX_SEGMENT_COUNT
      ? [(index + 1) / total]
      : Array.from({ length: total }, (_, segmentIndex) => (segmentIndex <= index ? 1 : 0));

  return (
    <Column flex={1} gap="xs" justify="space-between" style={styles.counter}>
      <Text color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.counterText}>
        <Text maxFontSizeMultiplier={1.4} variant={isNarrow ? 'title3' : 'title2'}>
          {t(labelKey, { number: index + 1 })}
        </Text>
        {` ${t('guided.ofTotal', { total })}`}
      </Text>
      <Row gap="xxs">
        {segments.map((progress, segmentIndex) => (
          <ProgressBar key={segmentIndex} height={10} progress={progress} style={styles.segment} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  counter: {
    backgroundColor: colors.background,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  counterText: { lineHeight: TYPOGRAPHY.title2.lineHeight },
  panel: { flexGrow: 1 },
  segment: { flex: 1 },
}));
