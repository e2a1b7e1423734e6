import { getStatusAt } from '@bendwell/domain/consultations';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '@/hooks/use-current-time';
import { selectOpenConsultation } from '@/store/consultations-slice';
import { selectPatient } from '@/store/patients-slice';

/** Returns { consultation, patient, now }, or null once the server or the clock has closed the consultation. */
export function useOpenConsultation(consultationId) {
  const now = useCurrentTime();
  const consultation = useSelector((state) => selectOpenConsultation(state, consultationId));
  const patient = useSelector((state) => selectPatient(state, consultation?.patientId));

  return patient && getStatusAt(consultation, now) !== 'completed' ? { consultation, now, patient } : null;
}
