import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useVoicePlayback } from '@/hooks/use-voice-playback';
import { SPACING, useColors } from '@/theme';
import { formatDuration } from '@/utils/format-duration';

const SURFACE_PALETTE = { bar: 'primary', button: 'solid', text: 'textSecondary', track: 'track' };
const PRIMARY_PALETTE = { bar: 'onPrimary', button: 'surface', text: 'onPrimary', track: 'headerTrack' };

/** `attachment` is a voice message or a draft's recording. */
export function VoicePlayer({ attachment: { durationSec, mediaKey }, isInteractive = true, isOnPrimary = false }) {
  const { t } = useTranslation('messages');
  const colors = useColors();
  const { isLoading, isPlaying, positionSec, togglePlayback } = useVoicePlayback(mediaKey);
  const palette = isOnPrimary ? PRIMARY_PALETTE : SURFACE_PALETTE;

  return (
    <Row gap="sm" style={styles.player}>
      {isInteractive ? (
        <IconButton
          aria-busy={isLoading}
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('voice.pause') : t('voice.play', { count: durationSec })}
          tone={palette.button}
          onPress={togglePlayback}
        />
      ) : (
        <IconTile icon="microphone" tone="danger" />
      )}
      <Column flex={1} gap="xs">
        <Row justify="space-between" wrap>
          <Text color={palette.text} variant="detail">
            {t('kinds.voice')}
          </Text>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors[palette.bar]} />
          ) : (
            <Text color={palette.text} style={styles.time} variant="detail">
              {formatDuration(positionSec || durationSec)}
            </Text>
          )}
        </Row>
        <ProgressBar
          color={palette.bar}
          height={6}
          progress={positionSec / Math.max(durationSec, 1)}
          trackColor={palette.track}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { padding: SPACING.xs, paddingRight: 14 },
  time: { fontVariant: ['tabular-nums'] },
});
