import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { GuidedClip } from '@/components/guided/guided-clip';
import { GuidedCount } from '@/components/guided/guided-count';
import { GuidedHeader } from '@/components/guided/guided-header';
import { GuidedIntroduction } from '@/components/guided/guided-introduction';
import { Row } from '@/components/layout';
import { Screen, ScreenScrollView } from '@/components/screen';
import { READY_SEC } from '@/exercises/guided-timing';
import { useGuidedExercise } from '@/hooks/use-guided-exercise';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { makeStyles } from '@/theme';

/** Shows and counts the first of session.queuedItems. */
export function GuidedExercise({ session, startPosition, onFinish, onSkip }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef(null);
  const [item, nextItem] = session.queuedItems;
  const counter = useGuidedExercise({ item, startPosition, onFinish });
  const { status, step } = counter;
  const isWaiting = status === 'waiting';

  // Reading the instructions may have scrolled the video out of view.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ animated: false, y: 0 });
  }, [isWaiting]);

  return (
    <Screen
      footer={<GuidedButtons counter={counter} onSkip={onSkip} />}
      header={<GuidedHeader session={session} step={step} />}
      isScrollable={false}
    >
      {isFocused ? <KeepAwake /> : null}
      <ScreenScrollView ref={scrollViewRef} gap="none" padding="none" style={isWaiting ? null : styles.count}>
        <GuidedClip exerciseId={item.exerciseId} status={status} step={step} />
        {isWaiting ? (
          <GuidedIntroduction item={item} startPosition={step} />
        ) : (
          <GuidedCount isPaused={status === 'paused'} item={item} nextItem={nextItem} step={step} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function KeepAwake() {
  useScreenAwake();

  return null;
}

function GuidedButtons({ counter: { pauseCounting, skipRest, startCounting, status, step }, onSkip }) {
  const { t } = useTranslation('exercises');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isRunning = status === 'running';
  const isResting = isRunning && step.phase === 'rest';
  const mainIcon = isRunning ? 'pause' : 'play';

  return (
    <Row align="stretch" gap="sm" wrap>
      <Button
        icon={isNarrow ? null : mainIcon}
        style={styles.mainButton}
        title={t(`guided.mainAction.${status}`)}
        onPress={isRunning ? pauseCounting : startCounting}
      />
      <Button
        aria-label={t(isResting ? 'guided.skipRest' : 'guided.skipExercise')}
        disabled={isResting ? step.remainingSec <= READY_SEC : false}
        icon={isNarrow ? null : 'skip-next'}
        style={styles.skipButton}
        title={t(isResting ? 'guided.skipRest' : 'guided.skip')}
        variant="tonal"
        onPress={isResting ? skipRest : onSkip}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  count: { backgroundColor: colors.surface },
  mainButton: { flexGrow: 6 },
  skipButton: { flexGrow: 1 },
}));
