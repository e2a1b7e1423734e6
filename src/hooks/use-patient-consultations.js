import { getStatusAt } from '@bendwell/domain/consultations';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import {
  selectClosedConsultations,
  selectConsultationRequests,
  selectScheduledCalls,
} from '@/store/consultations-slice';
import { selectUserId } from '@/store/session-slice';
import { createClosedConsultationsSubscription } from '@/sync/consultations-subscriptions';

const PAGE_SIZE = 10;

/** Groups one patient's consultations by the clock. Closed ones load a page at a time, while this is mounted. */
export function usePatientConsultations(patientId) {
  const now = useCurrentTime();
  const userId = useSelector(selectUserId);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const closedConsultations = useSelector((state) => selectClosedConsultations(state, patientId));

  // The listener of closed consultations can report one before the listener of open ones has dropped it.
  const isOpenForPatient = (consultation) =>
    consultation.patientId === patientId && !closedConsultations.some(({ id }) => id === consultation.id);

  const requests = useSelector(selectConsultationRequests).filter(isOpenForPatient);
  const calls = useSelector(selectScheduledCalls)
    .filter(isOpenForPatient)
    .map((call) => ({ ...call, status: getStatusAt(call, now) }));

  useSubscriptions([createClosedConsultationsSubscription({ limit, patientId, userId })]);

  return {
    hasMorePast: closedConsultations.length >= limit,
    loadMorePast: () => setLimit(limit + PAGE_SIZE),
    now,
    pastConsultations: [...calls.filter(({ status }) => status === 'completed').reverse(), ...closedConsultations],
    requests,
    upcomingCalls: calls.filter(({ status }) => status === 'scheduled'),
  };
}
