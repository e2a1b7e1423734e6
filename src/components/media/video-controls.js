import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessibleSlider } from '@/components/accessible-slider';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, SPACING, useColors } from '@/theme';
import { clampToRange } from '@/utils/clamp-to-range';
import { formatDuration } from '@/utils/format-duration';

const SEEK_STEP_COUNT = 6;

/** The controls are disabled while durationSec is null. */
export function VideoControls({ durationSec, isPaused, positionSec, onFullScreen, onSeek, onTogglePause }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const colors = useColors();
  // The slider's value is held during a drag, or playback would pull the thumb from under the finger.
  const [dragStartSec, setDragStartSec] = useState(null);
  const isDisabled = durationSec === null;
  const buttonProps = { disabled: isDisabled, style: styles.button, tone: 'header' };
  const timeProps = { color: 'onHeader', maxFontSizeMultiplier: 1.3, style: styles.time, variant: 'detail' };

  function finishDrag(nextPositionSec) {
    setDragStartSec(null);
    onSeek(nextPositionSec);
  }

  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        {...buttonProps}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'player.play' : 'player.pause')}
        onPress={onTogglePause}
      />
      <Text {...timeProps}>{formatDuration(positionSec)}</Text>
      <AccessibleSlider
        disabled={isDisabled}
        label={t('player.position')}
        maximumTrackTintColor={colors.controlBorder}
        maximumValue={durationSec ?? 1}
        minimumTrackTintColor={colors.onHeader}
        style={styles.slider}
        thumbTintColor={colors.onHeader}
        value={dragStartSec ?? positionSec}
        valueText={formatDuration(positionSec)}
        onAdjust={(direction) =>
          onSeek(clampToRange(positionSec + (direction * durationSec) / SEEK_STEP_COUNT, { min: 0, max: durationSec }))
        }
        onSlidingComplete={finishDrag}
        onSlidingStart={() => setDragStartSec(positionSec)}
      />
      <Text {...timeProps}>{formatDuration(Math.round(durationSec ?? 0))}</Text>
      <IconButton {...buttonProps} icon="fullscreen" label={t('player.fullScreen')} onPress={onFullScreen} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.callBackground, paddingHorizontal: SPACING.xxs },
  button: { backgroundColor: colors.transparent },
  slider: { flex: 1 },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
