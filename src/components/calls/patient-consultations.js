import { isReadOnly } from '@bendwell/domain/patients';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { ConsultationList } from '@/components/calls/consultation-list';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { usePatientConsultations } from '@/hooks/use-patient-consultations';
import { selectUser } from '@/store/session-slice';
import { getFirstName } from '@/utils/names';

/** One patient's calls and requests. `action` heads the list while the patient is active. */
export function PatientConsultations({ action, patient }) {
  const { t } = useTranslation('calls');
  const { role } = useSelector(selectUser);
  const { hasMorePast, loadMorePast, now, pastConsultations, requests, upcomingCalls } = usePatientConsultations(
    patient.id,
  );
  const requestsKey = role === 'patient' ? 'sections.ownRequests' : 'sections.requests';
  const emptyContext = isReadOnly(patient) ? 'readOnly' : role;

  const sections = [
    { title: t('sections.comingUp'), consultations: upcomingCalls },
    { title: t(requestsKey, { count: requests.length }), consultations: requests },
    { title: t('sections.earlier'), consultations: pastConsultations },
  ];

  const moreButton = <Button size="small" title={t('sections.showMore')} variant="clear" onPress={loadMorePast} />;

  return (
    <ConsultationList
      ListFooterComponent={hasMorePast ? moreButton : null}
      ListHeaderComponent={isReadOnly(patient) ? <ReadOnlyNotice patient={patient} /> : action}
      emptyMessage={t('empty.message', { context: emptyContext, name: getFirstName(patient.displayName) })}
      now={now}
      sections={sections}
    />
  );
}
