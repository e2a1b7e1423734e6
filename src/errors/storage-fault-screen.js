import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useConfirmation } from '@/confirm/confirm-provider';
import { FaultScreen } from '@/errors/fault-screen';
import { useErrorToast } from '@/toast/toast-provider';

export function StorageFaultScreen({ onErase, onRetry }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();

  async function confirmErase() {
    const isConfirmed = await requestConfirmation({
      title: t('storageFault.eraseTitle'),
      message: t('storageFault.eraseMessage'),
      confirmLabel: t('storageFault.eraseConfirm'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await onErase().then(onRetry, showError);
    }
  }

  return (
    <FaultScreen message={t('storageFault.message')} title={t('storageFault.title')}>
      <Button icon="refresh" title={t('actions.retry')} onPress={onRetry} />
      <Button size="small" title={t('storageFault.erase')} variant="clearDanger" onPress={confirmErase} />
    </FaultScreen>
  );
}
