import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OverlayProvider } from '@/components/overlay-provider';
import { ErrorBoundary } from '@/errors/error-boundary';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { RootNavigator } from '@/navigation/root-navigator';
import { selectIsOnline } from '@/store/connection-slice';
import { selectUser, selectUserId } from '@/store/session-slice';
import { createAccountSubscriptions } from '@/sync/account-subscriptions';

/** Remounts every screen and overlay when the user changes, so that none shows the previous user's data. */
export function AccountRoot() {
  const userId = useSelector(selectUserId);

  return (
    <>
      <AccountListeners />
      <OfflineAnnouncement />
      <ErrorBoundary key={userId}>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ErrorBoundary>
    </>
  );
}

// It stays outside the ErrorBoundary, so that the server can replace a cached document that breaks rendering.
function AccountListeners() {
  const user = useSelector(selectUser);

  useSubscriptions(user && !user.mustChangePassword ? createAccountSubscriptions(user) : []);

  return null;
}

function OfflineAnnouncement() {
  const { t } = useTranslation();

  useAnnouncement(useSelector(selectIsOnline) ? null : t('offline.title'));

  return null;
}
