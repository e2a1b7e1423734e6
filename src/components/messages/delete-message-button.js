import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { IconButton } from '@/components/icon-button';
import { useConfirmation } from '@/confirm/confirm-provider';
import { deleteUnsentMessage } from '@/store/messages-slice';
import { useToast } from '@/toast/toast-provider';

export function DeleteMessageButton({ message }) {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      cancelLabel: t('delete.cancel'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });

    if (isConfirmed && !dispatch(deleteUnsentMessage(message))) {
      showToast(t('delete.alreadySent'), 'alert-circle');
    }
  }

  return <IconButton icon="trash-can-outline" label={t('delete.action')} tone="neutral" onPress={confirmDeletion} />;
}
