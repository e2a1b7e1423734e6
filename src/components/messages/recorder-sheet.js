import { MAX_MESSAGE_DURATION_SEC } from '@bendwell/domain/media';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CircularProgress } from '@/components/circular-progress';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useVoiceRecording } from '@/hooks/use-voice-recording';
import { makeStyles, RADII } from '@/theme';
import { formatDuration } from '@/utils/format-duration';

const METER_HEIGHT = 40;
const BAR_WIDTH = 4;

/** Records while it is open. Dismissing it keeps the recording, so that a stray tap loses nothing. */
export function RecorderSheet({ onClose, onError, onRecorded }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { cancelRecording, elapsedSec, levels } = useVoiceRecording({ onClose, onError, onRecorded });

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Sheet title={t('recorder.title')} onDismiss={onClose}>
      <Column gap="md">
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
          <Row aria-hidden gap="xxs" style={styles.meter}>
            {levels.map((level, index) => (
              <View key={index} style={[styles.bar, { height: Math.max(BAR_WIDTH, level * METER_HEIGHT) }]} />
            ))}
          </Row>
        </Column>
        <Text align="center" color="textSecondary">
          {t('recorder.hint')}
        </Text>
        <Column gap="xxs">
          <Button icon="stop" title={t('recorder.stop')} onPress={onClose} />
          <Button size="small" title={t('actions.cancel')} variant="clearDanger" onPress={cancelRecording} />
        </Column>
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.primary, borderRadius: RADII.pill, width: BAR_WIDTH },
  meter: { height: METER_HEIGHT },
  timer: { fontVariant: ['tabular-nums'] },
}));
