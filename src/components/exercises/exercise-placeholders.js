import { isReadOnly } from '@bendwell/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { LoadingPlaceholder, Skeleton, SkeletonCard } from '@/components/loading-placeholder';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';
import { formatDate } from '@/utils/format-dates';
import { getFirstName } from '@/utils/names';

export function ExercisesSkeleton() {
  const { t } = useTranslation('exercises');

  return (
    <LoadingPlaceholder label={t('loading')}>
      <Card gap="xxs" padding="xs">
        <Skeleton height={168} />
        <Column gap="md" padding="xs">
          <Row justify="space-between">
            <Skeleton height={20} width="46%" />
            <Skeleton height={48} width="30%" />
          </Row>
          <Row gap="md">
            {[0, 1, 2, 3].map((index) => (
              <Skeleton key={index} flex={1} height={36} />
            ))}
          </Row>
        </Column>
      </Card>
      <SkeletonCard />
      <SkeletonCard />
    </LoadingPlaceholder>
  );
}

export function NoPlanPlaceholder({ patient, role }) {
  const { t } = useTranslation('exercises');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const context = isReadOnly(patient) ? 'readOnly' : role;

  return (
    <StatusPlaceholder
      icon="clipboard-text-clock-outline"
      illustration={isNarrow ? null : 'seated'}
      message={t('noPlan.message', { context, name: getFirstName(patient.displayName) })}
      title={t('noPlan.title', { context })}
    >
      {isReadOnly(patient) ? null : (
        <Button
          icon={isNarrow ? null : 'message-text-outline'}
          title={t('noPlan.sendMessage', { context })}
          onPress={() => openTab(navigation, ROUTES.messages)}
        />
      )}
      <Button size="small" title={t('noPlan.read')} variant="clear" onPress={() => openTab(navigation, ROUTES.learn)} />
    </StatusPlaceholder>
  );
}

export function BeforePlanPlaceholder({ firstPlan, onShowToday }) {
  const { t } = useTranslation('exercises');

  return (
    <StatusPlaceholder
      icon="calendar-blank-outline"
      message={t('beforePlan.message', { date: formatDate(firstPlan.createdAt, 'weekdayDayMonthLong') })}
      title={t('beforePlan.title')}
    >
      <Button title={t('beforePlan.showToday')} variant="tonal" onPress={onShowToday} />
    </StatusPlaceholder>
  );
}

export function RemovedExerciseScreen() {
  const { t } = useTranslation('exercises');
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('tabs.exercises')} />}>
      <StatusPlaceholder icon="clipboard-edit-outline" message={t('removed.message')} title={t('removed.title')}>
        <Button title={t('removed.seePlan')} onPress={() => openTab(navigation, ROUTES.exercises)} />
      </StatusPlaceholder>
    </Screen>
  );
}
