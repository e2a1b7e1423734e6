// The project that the app and the Functions emulator use. Test files share it, so each makes its own accounts.
import { PROJECT_ID } from '../../dev/environments';
import { createStudy } from './create-study';

const study = createStudy(PROJECT_ID);

afterAll(() => study.close());

export const {
  auth,
  createAdmin,
  createCareTeam,
  createExercise,
  createPlan,
  createProvider,
  database,
  getContext,
  writeDocument,
} = study;
