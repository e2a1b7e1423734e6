import { useTranslation } from 'react-i18next';

import { ExportContents } from '@/components/admin/export-contents';
import { ExportProgress } from '@/components/admin/export-progress';
import { Button } from '@/components/button';
import { ErrorNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useLeavePrompt } from '@/hooks/use-leave-prompt';
import { useStudyExport } from '@/hooks/use-study-export';

export function StudyExportScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const { downloadProgress, exportError, file, isExporting, isSharing, shareError, shareFile, startExport } =
    useStudyExport();
  const header = <ScreenHeader title={t('export.title')} />;

  useLeavePrompt(isExporting ? t('export.leave', { returnObjects: true }) : null);

  if (file) {
    const footer = (
      <>
        <Button icon="tray-arrow-up" isBusy={isSharing} title={t('export.share')} onPress={shareFile} />
        <Button size="small" title={t('export.finish')} variant="clear" onPress={navigation.goBack} />
      </>
    );

    return (
      <Screen footer={footer} header={header}>
        <ErrorNotice error={shareError} title={t('export.shareFailed')} />
        <StatusPlaceholder
          icon="folder-zip-outline"
          message={t('export.readyMessage', { count: file.patientCount, fileName: file.fileName })}
          title={t('export.readyTitle')}
        />
        <Notice icon="delete-clock-outline" message={t('export.removalMessage')} tone="primary" />
      </Screen>
    );
  }

  if (isExporting) {
    return (
      <Screen header={header}>
        <ExportProgress downloadProgress={downloadProgress} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={<Button title={t(exportError ? 'export.retry' : 'export.start')} onPress={startExport} />}
      header={header}
    >
      <ErrorNotice error={exportError} title={t('export.failed')} />
      <ExportContents />
    </Screen>
  );
}
