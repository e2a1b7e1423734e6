import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { PermissionNotice } from '@/components/permission-notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme';

const OPTIONS = [
  { kind: 'photo', source: 'library', icon: 'image-outline', permissionNames: ['photoLibrary'] },
  { kind: 'photo', source: 'camera', icon: 'camera-outline', permissionNames: ['camera'] },
  { kind: 'video', source: 'library', icon: 'play-box-outline', permissionNames: ['photoLibrary'] },
  { kind: 'video', source: 'camera', icon: 'video-outline', permissionNames: ['camera', 'microphone'] },
];

/** Picks or captures a file of one of `kinds`. An error that onPick(file) throws is shown below the buttons. */
export function MediaSourceButtons({ kinds, onPick }) {
  const { t } = useTranslation('library');
  const { mediaPicker, permissions } = useServices();
  const [deniedPermissionName, setDeniedPermissionName] = useState(null);
  const { error, isBusy, run } = useAsyncAction(pickFile);

  async function pickFile({ kind, permissionNames, source }) {
    setDeniedPermissionName(null);

    for (const permissionName of permissionNames) {
      if ((await permissions.requestPermission(permissionName)) === 'denied') {
        setDeniedPermissionName(permissionName);

        return;
      }
    }

    const file = await mediaPicker.pickMedia({ kind, source });

    if (file) {
      onPick(file);
    }
  }

  return (
    <Column gap="xs">
      <Row align="stretch" gap="xs" wrap>
        {OPTIONS.filter(({ kind }) => kinds.includes(kind)).map((option) => (
          <Button
            key={option.icon}
            disabled={isBusy}
            icon={option.icon}
            size="small"
            style={styles.button}
            title={t(`media.${option.source}.${option.kind}`)}
            variant="outline"
            onPress={() => run(option)}
          />
        ))}
      </Row>
      {deniedPermissionName ? <PermissionNotice message={t(`media.denied.${deniedPermissionName}`)} /> : null}
      <ErrorNotice error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACING.xs },
});
