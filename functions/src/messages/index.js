import { createCreateTrigger } from '../shared/cloud-functions.js';
import { summarizeThread } from './summarize-thread.js';

export const createMessageFunctions = (dependencies) => ({
  summarizeThread: createCreateTrigger(dependencies, 'patients/{patientId}/messages/{messageId}', summarizeThread),
});
