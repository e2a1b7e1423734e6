import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { RecorderSheet } from '@/components/messages/recorder-sheet';
import { useAsyncAction } from '@/hooks/use-async-action';

/** `permissions` comes from useAttachmentPermissions. onRecorded receives a temporary file. */
export function RecordButton({ permissions, onError, onRecorded }) {
  const { t } = useTranslation('messages');
  const [isRecording, setIsRecording] = useState(false);
  const { run: openRecorder } = useAsyncAction(
    async () => setIsRecording(await permissions.requestAccess(['microphone'])),
    { onError },
  );

  return (
    <>
      <IconButton
        icon={permissions.deniedName ? 'microphone-off' : 'microphone'}
        label={t('recorder.start')}
        tone={permissions.deniedName ? 'neutral' : 'solid'}
        onPress={openRecorder}
      />
      {isRecording ? (
        <RecorderSheet onClose={() => setIsRecording(false)} onError={onError} onRecorded={onRecorded} />
      ) : null}
    </>
  );
}
