import { canJoin, OPEN_STATUSES } from '@bendwell/domain/consultations';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ConsultationNote } from '@/components/calls/consultation-note';
import { ConsultationRow } from '@/components/calls/consultation-row';
import { describeCaseloadCall, describeConsultation } from '@/components/calls/describe-consultation';
import { JoinButton } from '@/components/calls/join-button';
import { Card } from '@/components/card';
import { ROUTES } from '@/navigation/routes';
import { isOwnCall } from '@/store/consultations-slice';
import { selectUser } from '@/store/session-slice';
import { getLocalDate } from '@/utils/local-dates';

/** With isCaseload the card is headed by the patient's name, and otherwise by the time. */
export function ConsultationCard({ consultation, isCaseload = false, now, patient }) {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const describeRow = isCaseload ? describeCaseloadCall : describeConsultation;

  const openDetail = () => navigation.navigate(ROUTES.consultation, { consultationId: consultation.id });

  return (
    <Card>
      <ConsultationRow
        {...describeRow({ consultation, now, patient, user })}
        consultation={consultation}
        today={getLocalDate(now)}
        onPress={OPEN_STATUSES.includes(consultation.status) ? openDetail : undefined}
      />
      {canJoin(consultation, now) ? (
        <JoinButton call={consultation} variant={isOwnCall(consultation, user) ? 'primary' : 'tonal'} />
      ) : null}
      {isCaseload ? null : <ConsultationNote consultation={consultation} now={now} patient={patient} />}
    </Card>
  );
}
