import { createCallable } from '../shared/cloud-functions.js';
import { assignProviders } from './assign-providers.js';
import { enrolPatient } from './enrol-patient.js';
import { linkFamilyMember } from './link-family-member.js';
import { setPatientStatus } from './set-patient-status.js';
import { unlinkFamilyMember } from './unlink-family-member.js';
import { updateFamilyMember } from './update-family-member.js';
import { updatePatient } from './update-patient.js';

export const createParticipantFunctions = (dependencies) => ({
  assignProviders: createCallable(dependencies, assignProviders),
  enrolPatient: createCallable(dependencies, enrolPatient),
  linkFamilyMember: createCallable(dependencies, linkFamilyMember),
  setPatientStatus: createCallable(dependencies, setPatientStatus),
  unlinkFamilyMember: createCallable(dependencies, unlinkFamilyMember),
  updateFamilyMember: createCallable(dependencies, updateFamilyMember),
  updatePatient: createCallable(dependencies, updatePatient),
});
