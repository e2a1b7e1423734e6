import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { TextLink } from '@/components/text-link';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { useErrorToast } from '@/toast/toast-provider';

/** Explains a denied permission with `message`, and links to the app's page in the system settings. */
export function PermissionNotice({ message }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { run: openSettings } = useAsyncAction(permissions.openSettings, { onError: useErrorToast() });

  useAnnouncement(message);

  return (
    <Notice icon="shield-lock-outline" message={message}>
      <TextLink icon="open-in-new" title={t('actions.openSystemSettings')} onPress={openSettings} />
    </Notice>
  );
}
