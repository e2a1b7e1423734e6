import { createClosedConsultationsQuery, createOpenConsultationsQuery } from '@/api/consultations-api';
import { closedConsultationsReceived, openConsultationsReceived } from '@/store/consultations-slice';

export const createOpenConsultationsSubscription = (userId) => ({
  key: 'openConsultations',
  getQuery: () => createOpenConsultationsQuery(userId),
  createAction: openConsultationsReceived,
});

export const createClosedConsultationsSubscription = ({ limit, patientId, userId }) => ({
  key: `closedConsultations/${patientId}/${limit}`,
  patientId,
  getQuery: () => createClosedConsultationsQuery({ limit, patientId, userId }),
  createAction: (consultations) => closedConsultationsReceived({ consultations, patientId }),
});
