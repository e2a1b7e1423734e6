import { createCallable, createSchedule, createWriteTrigger } from '../shared/cloud-functions.js';
import { completeOverdueCalls, sendCallReminders } from './call-schedules.js';
import { cancelConsultation, completeConsultation, declineConsultation } from './close-consultation.js';
import { getCallCredentials } from './get-call-credentials.js';
import { handleConsultationChange } from './handle-consultation-change.js';
import { requestConsultation } from './request-consultation.js';
import { scheduleConsultation } from './schedule-consultation.js';

export const createCallFunctions = (dependencies) => ({
  cancelConsultation: createCallable(dependencies, cancelConsultation),
  completeConsultation: createCallable(dependencies, completeConsultation),
  completeOverdueCalls: createSchedule(dependencies, 'every 1 minutes', completeOverdueCalls),
  declineConsultation: createCallable(dependencies, declineConsultation),
  getCallCredentials: createCallable(dependencies, getCallCredentials),
  handleConsultationChange: createWriteTrigger(
    dependencies,
    'consultations/{consultationId}',
    handleConsultationChange,
  ),
  requestConsultation: createCallable(dependencies, requestConsultation),
  scheduleConsultation: createCallable(dependencies, scheduleConsultation),
  sendCallReminders: createSchedule(dependencies, 'every 1 minutes', sendCallReminders),
});
