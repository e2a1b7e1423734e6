import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { useConfirmation } from '@/confirm/confirm-provider';

/** Calls onDelete once the user has confirmed. */
export function DeleteMessageButton({ onDelete }) {
  const { t } = useTranslation('messages');
  const requestConfirmation = useConfirmation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      cancelLabel: t('delete.cancel'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });

    if (isConfirmed) {
      onDelete();
    }
  }

  return <IconButton icon="trash-can-outline" label={t('delete.action')} tone="neutral" onPress={confirmDeletion} />;
}
