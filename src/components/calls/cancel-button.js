import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { cancelConsultation } from '@/api/consultations-api';
import { Button } from '@/components/button';
import { useConfirmation } from '@/confirm/confirm-provider';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { useErrorToast, useToast } from '@/toast/toast-provider';

/** Cancels a call or a request after confirmation, and leaves the screen. */
export function CancelButton({ consultation }) {
  const { t } = useTranslation('calls');
  const { firebase } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();

  const getText = (name) => t(`cancel.${name}`, { context: consultation.status });

  async function sendCancellation() {
    await cancelConsultation(firebase, consultation.id);
    showToast(getText('done'));
    navigation.goBack();
  }

  const { isBusy, run } = useAsyncAction(sendCancellation, { requiresConnection: true, onError: showError });

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      cancelLabel: getText('keep'),
      icon: 'calendar-remove-outline',
      isDestructive: true,
    });

    if (isConfirmed) {
      await run();
    }
  }

  return (
    <Button
      icon="calendar-remove-outline"
      isBusy={isBusy}
      size="small"
      title={getText('action')}
      variant="clearDanger"
      onPress={confirmCancellation}
    />
  );
}
