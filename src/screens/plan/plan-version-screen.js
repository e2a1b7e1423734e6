import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '@/components/notice';
import { AssignedPatientGuard } from '@/components/patients/assigned-patient-guard';
import { PlanSummary } from '@/components/plan/plan-summary';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { selectPlans } from '@/store/plans-slice';
import { formatDate, formatTime } from '@/utils/format-dates';

export function PlanVersionScreen({ route }) {
  const { t } = useTranslation('plan');
  const { patientId, version } = route.params;
  const plan = useSelector((state) => selectPlans(state, patientId).find((candidate) => candidate.version === version));

  return (
    <AssignedPatientGuard patientId={patientId}>
      {(patient) => (
        <Screen header={<ScreenHeader subtitle={patient.displayName} title={t('version', { version })} />}>
          {plan ? (
            <>
              <Notice
                icon="history"
                message={t('prescribedBy', {
                  name: plan.createdByName,
                  date: formatDate(plan.createdAt, 'dayMonthYear'),
                  time: formatTime(plan.createdAt),
                })}
                tone="primary"
              />
              <PlanSummary plan={plan} />
            </>
          ) : null}
        </Screen>
      )}
    </AssignedPatientGuard>
  );
}
