import { isReadOnly } from '@bendwell/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { PlanSummary } from '@/components/plan/plan-summary';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { ScreenScrollView } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { ROUTES } from '@/navigation/routes';
import { selectHasLoadedPlans, selectPlans } from '@/store/plans-slice';
import { SPACING } from '@/theme';
import { formatDate } from '@/utils/format-dates';
import { getFirstName } from '@/utils/names';

const formatAuthorship = (plan) => `${plan.createdByName} · ${formatDate(plan.createdAt, 'dayMonth')}`;

export function PlanTab({ patient }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const hasLoaded = useSelector((state) => selectHasLoadedPlans(state, patient.id));
  const [activePlan, ...earlierPlans] = useSelector((state) => selectPlans(state, patient.id));

  const editButton = isReadOnly(patient) ? (
    <ReadOnlyNotice patient={patient} />
  ) : (
    <Button
      icon={activePlan ? 'pencil-outline' : 'plus'}
      title={t(activePlan ? 'edit' : 'create')}
      onPress={() => navigation.navigate(ROUTES.planEditor, { patientId: patient.id })}
    />
  );

  if (!activePlan) {
    return (
      <ScreenScrollView>
        {hasLoaded ? (
          <StatusPlaceholder
            icon="clipboard-text-clock-outline"
            illustration="seated"
            message={t('emptyMessage', { name: getFirstName(patient.displayName) })}
            title={t('exercises:noPlan.title')}
          >
            {editButton}
          </StatusPlaceholder>
        ) : (
          <LoadingPlaceholder label={t('exercises:loading')} />
        )}
      </ScreenScrollView>
    );
  }

  const listHeader = (
    <Column gap="sm" style={styles.listHeader}>
      <SectionHeading
        detail={formatAuthorship(activePlan)}
        title={t('activeVersion', { version: activePlan.version })}
      />
      <PlanSummary plan={activePlan} />
      {editButton}
      {earlierPlans.length > 0 ? <SectionHeading title={t('earlierVersions')} /> : null}
    </Column>
  );

  const renderVersion = (plan) => (
    <ListRow
      subtitle={`${t('exerciseCount', { count: plan.items.length })} · ${formatAuthorship(plan)}`}
      title={t('version', { version: plan.version })}
      onPress={() => navigation.navigate(ROUTES.planVersion, { patientId: patient.id, version: plan.version })}
    />
  );

  return <CardList ListHeaderComponent={listHeader} data={earlierPlans} renderRow={renderVersion} />;
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: SPACING.sm },
});
