import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { selectScheduledCalls } from '@/store/consultations-slice';
import { selectPatient } from '@/store/patients-slice';
import { selectUserId } from '@/store/session-slice';
import { formatCallHours, getConsultationDate } from '@/utils/format-consultation';

/** The calls on `date` that a new one must not overlap: the provider's own and the patient's. */
export function BookedCalls({ date, patientId }) {
  const { t } = useTranslation('calls');
  const userId = useSelector(selectUserId);
  const calls = useSelector(selectScheduledCalls)
    .filter((call) => call.providerUserId === userId || call.patientId === patientId)
    .filter((call) => getConsultationDate(call) === date);

  if (calls.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('schedule.bookedTitle')} />
      <ListCard>
        {calls.map((call) => (
          <BookedCall key={call.id} call={call} />
        ))}
      </ListCard>
    </>
  );
}

function BookedCall({ call }) {
  const patient = useSelector((state) => selectPatient(state, call.patientId));

  return (
    <ListRow
      accessible
      leading={<IconTile icon="video-outline" size={44} tone="neutral" />}
      subtitle={patient?.displayName}
      title={formatCallHours(call)}
    />
  );
}
