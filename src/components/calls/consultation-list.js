import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConsultationCard } from '@/components/calls/consultation-card';
import { RequestActions, RequestCard } from '@/components/calls/request-card';
import { Column } from '@/components/layout';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { ScreenList } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { selectHasLoadedConsultations } from '@/store/consultations-slice';
import { selectPatient } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';
import { getLocalDate } from '@/utils/local-dates';

/** `sections` is [{ title, detail, consultations }]. An empty section is left out. Other props go to the list. */
export function ConsultationList({ emptyMessage, isCaseload, now, sections, ...props }) {
  const { t } = useTranslation('calls');
  const hasLoaded = useSelector(selectHasLoadedConsultations);

  const items = sections.flatMap(({ consultations, ...heading }) =>
    consultations.map((consultation, index) => ({
      consultation,
      heading: index === 0 ? heading : null,
      id: consultation.id,
    })),
  );

  const emptyState = hasLoaded ? (
    <StatusPlaceholder icon="video-outline" illustration="seated" message={emptyMessage} title={t('empty.title')} />
  ) : (
    <LoadingPlaceholder label={t('loading')} />
  );

  return (
    <ScreenList
      ListEmptyComponent={emptyState}
      data={items}
      renderItem={({ item }) => <ConsultationItem {...item} isCaseload={isCaseload} now={now} />}
      {...props}
    />
  );
}

function ConsultationItem({ consultation, heading, isCaseload, now }) {
  const { role } = useSelector(selectUser);
  const patient = useSelector((state) => selectPatient(state, consultation.patientId));

  // Consultations and patients arrive on separate listeners.
  if (!patient) {
    return null;
  }

  return (
    <Column gap="sm">
      {heading ? <SectionHeading {...heading} /> : null}
      {role === 'provider' && consultation.status === 'requested' ? (
        <RequestCard patient={patient} request={consultation} today={getLocalDate(now)}>
          <RequestActions isPrimary={heading !== null} patient={patient} request={consultation} />
        </RequestCard>
      ) : (
        <ConsultationCard consultation={consultation} isCaseload={isCaseload} now={now} patient={patient} />
      )}
    </Column>
  );
}
