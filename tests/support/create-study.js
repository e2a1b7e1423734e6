import { addDays, getDateInTimeZone } from '@bendwell/domain/time';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { createDevDependencies } from '../../dev/functions/dev-dependencies';
import { changePassword } from '../../functions/src/accounts/change-password';
import { writeNewUser } from '../../functions/src/accounts/create-account';
import { issueCredentials } from '../../functions/src/accounts/credentials';
import { enrolPatient } from '../../functions/src/participants/enrol-patient';
import { linkFamilyMember } from '../../functions/src/participants/link-family-member';
import { savePlan } from '../../functions/src/plans/save-plan';
import { createIndexCheckingDatabase } from './require-index';

const DEFAULT_PRESCRIPTION = { sets: 3, reps: 10, holdSec: 5, timesPerDay: 2 };

export const createEmail = () => `${randomUUID()}@example.test`;

/** Returns valid input for enrolPatient: right knee, 10 days after surgery, in this computer's time zone. */
export function buildEnrolment(fields) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  return {
    patientId: randomUUID(),
    userId: randomUUID(),
    displayName: 'Margaret Ellison',
    email: createEmail(),
    studyId: `BW-${randomUUID().slice(0, 8).toUpperCase()}`,
    surgeryDate: addDays(getDateInTimeZone(Date.now(), timeZone), -10),
    knee: 'right',
    timeZone,
    ...fields,
  };
}

/**
 * Returns the server's dependencies for one emulator project, and fixtures made with the server's own logic.
 * The default project is new and empty, and raises no trigger. A user is { id, email, password, displayName }.
 */
export function createStudy(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  const app = initializeApp({ projectId }, randomUUID());
  const devDependencies = createDevDependencies(app);
  const dependencies = { ...devDependencies, database: createIndexCheckingDatabase(devDependencies.database) };
  const { auth, database } = dependencies;

  /** Returns a handler's context for a call by `user`. */
  const getContext = (user, overrides) => ({
    ...dependencies,
    callerId: user?.id,
    signedInAt: Date.now(),
    now: Date.now(),
    ...overrides,
  });

  // The emulator fails a commit that races a closing listener, and the SDK retries only a transaction.
  const writeDocument = (path, fields) =>
    database.runTransaction(async (transaction) => transaction.writeDocument(path, fields));

  async function choosePassword({ displayName, email, userId }) {
    const user = { id: userId, email, password: randomUUID(), displayName };

    await changePassword(getContext(user), { newPassword: user.password });

    return user;
  }

  async function createProvider(fields) {
    const account = {
      userId: randomUUID(),
      email: createEmail(),
      displayName: 'Priya Nair',
      jobTitle: 'Physiotherapist',
      role: 'provider',
      ...fields,
    };
    const user = await database.runTransaction((transaction) =>
      writeNewUser({ auth, now: Date.now(), transaction }, { account, action: 'providerAdded' }),
    );

    await issueCredentials(auth, user);

    return choosePassword(account);
  }

  const createAdmin = (fields) =>
    createProvider({ displayName: 'Tom Okafor', jobTitle: 'Nurse', isAdmin: true, ...fields });

  /** `fields` override the enrolment, and may hold an existing admin or provider. The admin is not assigned. */
  async function createCareTeam({ enrolledAt = Date.now(), ...fields } = {}) {
    const admin = fields.admin ?? (await createAdmin());
    const provider = fields.provider ?? (await createProvider());
    const enrolment = buildEnrolment({ providerUserIds: [provider.id], ...fields });
    const { patientId, studyId } = enrolment;
    const link = { patientId, userId: randomUUID(), displayName: 'Helen Ellison', email: createEmail() };

    await enrolPatient(getContext(admin, { now: enrolledAt }), enrolment);
    await linkFamilyMember(getContext(admin), link);

    const [patient, family] = await Promise.all([enrolment, link].map(choosePassword));

    return { patientId, studyId, patient, family, provider, admin };
  }

  async function createExercise(fields) {
    const exercise = {
      id: randomUUID(),
      name: 'Heel slides',
      instructions: 'Lie on your back.\nSlide your heel towards you.',
      videoKey: null,
      posterKey: null,
      durationSec: 6,
      defaultPrescription: DEFAULT_PRESCRIPTION,
      isArchived: false,
      updatedAt: Date.now(),
      ...fields,
    };

    await writeDocument(`exercises/${exercise.id}`, exercise);

    return exercise;
  }

  /** Saves the next plan version, with each exercise's default prescription. Returns { version }. */
  async function createPlan(
    { patientId, provider },
    exercises,
    { createdAt = Date.now(), flexionGoalDeg = null } = {},
  ) {
    const { activePlanVersion: baseVersion } = await database.readDocument(`patientSummaries/${patientId}`);
    const items = exercises.map(({ defaultPrescription, id }) => ({ ...defaultPrescription, exerciseId: id }));
    const input = { planId: randomUUID(), patientId, baseVersion, flexionGoalDeg, items };

    return savePlan(getContext(provider, { now: createdAt }), input);
  }

  async function close() {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }

  return {
    ...dependencies,
    close,
    createAdmin,
    createCareTeam,
    createExercise,
    createPlan,
    createProvider,
    getContext,
    writeDocument,
  };
}
