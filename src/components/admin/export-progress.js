import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { useColors } from '@/theme';

/** downloadProgress is 0 to 1, or null while the server builds the zip, which reports no progress. */
export function ExportProgress({ downloadProgress }) {
  const { t } = useTranslation('admin');
  const colors = useColors();
  const isBuilding = downloadProgress === null;
  const title = t(isBuilding ? 'export.buildingTitle' : 'export.downloadingTitle');

  useAnnouncement(title);
  // A locked phone suspends the request.
  useScreenAwake();

  return isBuilding ? (
    <StatusPlaceholder icon="database-export-outline" message={t('export.buildingMessage')} title={title}>
      <ActivityIndicator aria-hidden color={colors.primary} size="large" />
    </StatusPlaceholder>
  ) : (
    <StatusPlaceholder
      icon="tray-arrow-down"
      message={t('export.downloadingMessage', { percent: Math.round(100 * downloadProgress) })}
      title={title}
    >
      <ProgressBar label={title} progress={downloadProgress} />
    </StatusPlaceholder>
  );
}
