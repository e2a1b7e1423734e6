import { useTranslation } from 'react-i18next';

import { AuditEventCard } from '@/components/admin/audit-event-card';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { ErrorNotice } from '@/components/notice';
import { Screen, ScreenList } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { describeError } from '@/errors/describe-error';
import { useAuditEvents } from '@/hooks/use-audit-events';

/** Shows the whole study's events, or one patient's with the parameters { displayName, patientId }. */
export function AuditTrailScreen({ route }) {
  const { t } = useTranslation('admin');
  const { displayName, patientId } = route.params ?? {};
  const { error, events, hasNextPage, isLoading, loadNextPage } = useAuditEvents(patientId);
  const header = <ScreenHeader subtitle={displayName} title={t('audit.title')} />;

  if (!events) {
    return (
      <Screen header={header}>
        {error ? (
          <StatusPlaceholder icon="cloud-alert-outline" message={describeError(error)} title={t('audit.failedTitle')}>
            <Button icon="refresh" title={t('actions.retry')} onPress={loadNextPage} />
          </StatusPlaceholder>
        ) : (
          <LoadingPlaceholder label={t('audit.loading')} />
        )}
      </Screen>
    );
  }

  const nextPageControl = (
    <Column gap="sm">
      <ErrorNotice error={error} />
      <Button isBusy={isLoading} size="small" title={t('audit.showEarlier')} variant="outline" onPress={loadNextPage} />
    </Column>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        ListEmptyComponent={
          <StatusPlaceholder icon="history" message={t('audit.emptyMessage')} title={t('audit.emptyTitle')} />
        }
        ListFooterComponent={hasNextPage ? nextPageControl : null}
        data={events}
        initialNumToRender={5}
        renderItem={({ item }) => <AuditEventCard event={item} />}
      />
    </Screen>
  );
}
