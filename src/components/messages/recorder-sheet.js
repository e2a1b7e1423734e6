import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { RecordingMeter } from '@/components/messages/recording-meter';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useVoiceRecording } from '@/hooks/use-voice-recording';

/** Records while it is open. Dismissing it keeps the recording, so that a stray tap loses nothing. */
export function RecorderSheet({ onClose, onError, onRecorded }) {
  const { t } = useTranslation('messages');
  const meterRef = useRef(null);
  const onProgress = (progress) => meterRef.current?.showProgress(progress);
  const { cancelRecording } = useVoiceRecording({ onClose, onError, onProgress, onRecorded });

  useScreenAwake();

  return (
    <Sheet title={t('recorder.title')} onDismiss={onClose}>
      <Column gap="md">
        <RecordingMeter ref={meterRef} />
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
