import { MAX_MESSAGE_DURATION_SEC } from '@bendwell/domain/media';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CircularProgress } from '@/components/circular-progress';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, RADII } from '@/theme';
import { formatDuration } from '@/utils/format-duration';

const BAR_COUNT = 32;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 40;

/** The timer and the microphone's latest levels. It is updated through `ref`, so that its sheet does not re-render. */
export function RecordingMeter({ ref }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const [elapsedSec, setElapsedSec] = useState(0);
  const [levels, setLevels] = useState(() => Array(BAR_COUNT).fill(0));

  useImperativeHandle(ref, () => ({
    showProgress(progress) {
      setElapsedSec(progress.elapsedSec);
      setLevels((previousLevels) => [...previousLevels.slice(1), progress.level]);
    },
  }));

  return (
    <Column align="center" gap="md">
      <CircularProgress
        color="accent"
        progress={elapsedSec / MAX_MESSAGE_DURATION_SEC.voice}
        size={160}
        strokeWidth={13}
        trackColor="accentTint"
      >
        <Icon color="accent" name="microphone" />
        <Text maxFontSizeMultiplier={1.2} style={styles.timer} variant="metric">
          {formatDuration(elapsedSec)}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.2} variant="detail">
          {t('recorder.limit', { duration: formatDuration(MAX_MESSAGE_DURATION_SEC.voice) })}
        </Text>
      </CircularProgress>
      <Row aria-hidden gap="xxs" style={styles.bars}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT) }]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.primary, borderRadius: RADII.pill, width: BAR_WIDTH },
  bars: { height: MAX_BAR_HEIGHT },
  timer: { fontVariant: ['tabular-nums'] },
}));
