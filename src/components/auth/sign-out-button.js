import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { useConfirmation } from '@/confirm/confirm-provider';
import { useAsyncAction } from '@/hooks/use-async-action';
import { selectOwnDrafts } from '@/store/drafts-slice';
import { selectOwnOutboxItems } from '@/store/outbox-slice';
import { endSession } from '@/store/session-thunks';
import { OUTBOX_SENDERS } from '@/sync/outbox-senders';
import { useErrorToast } from '@/toast/toast-provider';

const selectUnsentCount = (state) =>
  selectOwnOutboxItems(state).filter((item) => !OUTBOX_SENDERS[item.kind].isBookkeeping).length +
  Object.keys(selectOwnDrafts(state)).length;

export function SignOutButton({ variant = 'outline' }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const unsentCount = useSelector(selectUnsentCount);
  const { isBusy, run: signOut } = useAsyncAction(() => dispatch(endSession()), { onError: showError });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title', { count: unsentCount }),
      message: t('signOut.message', { count: unsentCount }),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      icon: unsentCount > 0 ? 'cloud-alert-outline' : 'logout',
      isDestructive: unsentCount > 0,
    });

    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button icon="logout" isBusy={isBusy} title={t('signOut.button')} variant={variant} onPress={confirmSignOut} />
  );
}
