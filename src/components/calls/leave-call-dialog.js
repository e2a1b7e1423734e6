import { useTranslation } from 'react-i18next';

import { completeConsultation } from '@/api/consultations-api';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ErrorNotice } from '@/components/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';

export function LeaveCallDialog({ call, canEndCall, onDismiss, onEnd, onLeave }) {
  const { t } = useTranslation('calls');
  const { firebase } = useServices();

  async function endCall() {
    await completeConsultation(firebase, call.id);
    onEnd();
  }

  const ending = useAsyncAction(endCall, { requiresConnection: true });

  return (
    <Dialog
      icon="phone-hangup"
      message={canEndCall ? t('call.leaveMessage') : null}
      title={t('call.leaveTitle')}
      tone="danger"
      onDismiss={onDismiss}
    >
      <ErrorNotice error={ending.error} />
      {canEndCall ? (
        <Button isBusy={ending.isBusy} title={t('call.endForEveryone')} variant="danger" onPress={ending.run} />
      ) : null}
      <Button title={t(canEndCall ? 'call.leaveOnly' : 'call.leave')} variant="tonal" onPress={onLeave} />
      <Button title={t('call.stay')} variant="clear" onPress={onDismiss} />
    </Dialog>
  );
}
