import { MAX_MESSAGE_DURATION_SEC, MAX_SIZE_MB } from '@bendwell/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { PermissionNotice } from '@/components/permission-notice';
import { Sheet } from '@/components/sheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';

const VIDEO_LIMITS = { maxDurationSec: MAX_MESSAGE_DURATION_SEC.video, maxSizeMb: MAX_SIZE_MB.video };

const OPTIONS = [
  { source: 'camera', kind: 'photo', icon: 'camera-outline', permissionNames: ['camera'] },
  { source: 'camera', kind: 'video', icon: 'video-outline', permissionNames: ['camera', 'microphone'] },
  { source: 'library', kind: 'photo', icon: 'image-outline', permissionNames: ['photoLibrary'] },
  { source: 'library', kind: 'video', icon: 'play-box-outline', permissionNames: ['photoLibrary'] },
];

/** `permissions` comes from useAttachmentPermissions. onPicked receives a temporary file. */
export function AttachButton({ permissions, onError, onPicked }) {
  const { t } = useTranslation('messages');
  const { mediaPicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function pickFile({ kind, permissionNames, source }) {
    const isAllowed = await permissions.requestAccess(permissionNames);

    // A denied library leaves the sheet open, because its camera options still work.
    setIsSheetOpen(!isAllowed && source === 'library');

    const file =
      isAllowed && (await mediaPicker.pickMedia({ source, kind, maxDurationSec: VIDEO_LIMITS.maxDurationSec }));

    if (file) {
      await onPicked(file);
    }
  }

  const { run: chooseOption } = useAsyncAction(pickFile, { onError });
  const { run: openSheet } = useAsyncAction(async () => setIsSheetOpen(await permissions.requestAccess([])), {
    onError,
  });

  return (
    <>
      <IconButton
        icon={permissions.deniedName ? 'camera-off-outline' : 'camera-outline'}
        label={t('attach.title')}
        tone={permissions.deniedName ? 'neutral' : 'primary'}
        onPress={openSheet}
      />
      {isSheetOpen ? (
        <Sheet title={t('attach.title')} onDismiss={() => setIsSheetOpen(false)}>
          {permissions.isLibraryDenied ? <PermissionNotice message={t('permissions.photoLibrary')} /> : null}
          {OPTIONS.map((option) => (
            <ListRow
              key={option.icon}
              disabled={option.source === 'library' ? permissions.isLibraryDenied : false}
              leading={<IconTile icon={option.icon} />}
              subtitle={option.kind === 'video' ? t('attach.videoLimits', VIDEO_LIMITS) : null}
              title={t(`attach.${option.source}`, { context: option.kind })}
              onPress={() => chooseOption(option)}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
