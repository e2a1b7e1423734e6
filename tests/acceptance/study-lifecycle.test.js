import { addDays, getDateInTimeZone } from '@bendwell/domain/time';
import { strFromU8, unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';

import { formatTimeZone } from '@/utils/time-zones';

import { createFirstAdmin } from '../../functions/src/staff/create-first-admin';
import { answerEnrolment, choosePassword, collectTemporaryPassword, pressTexts } from '../support/admin-steps';
import { createEmail, createStudy } from '../support/create-study';
import { saveDiary } from '../support/diary-steps';
import { signIn, startDevice } from '../support/start-device';
import { auth, createExercise, writeDocument } from '../support/study-fixtures';

const TEST_TIMEOUT_MS = 180_000;
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
// Every test file shares the project, so this study's names are unique.
const suffix = randomUUID().slice(0, 8).toUpperCase();
const STUDY_ID = `BW-${suffix}`;
const PROVIDER_NAME = `Priya ${suffix}`;

// The shared project has other files' admins, so the command runs on an empty database and its user is copied over.
async function createAdminAccount() {
  const emptyStudy = createStudy();
  const input = { userId: randomUUID(), displayName: 'Tom Okafor', email: createEmail(), jobTitle: 'Nurse' };
  const { temporaryPassword } = await createFirstAdmin({ auth, database: emptyStudy.database, now: Date.now() }, input);
  const userPath = `users/${input.userId}`;

  await writeDocument(userPath, await emptyStudy.database.readDocument(userPath));
  await emptyStudy.close();

  return { email: input.email, password: temporaryPassword };
}

async function completeFirstSignIn(credentials) {
  const device = await startDevice();

  await signIn(device, credentials);
  await choosePassword(device, randomUUID());
  await device.findByLabelText('Settings');

  return device;
}

async function addProvider(admin) {
  const email = createEmail();

  await pressTexts(admin, 'Admin', 'Staff', 'Add provider');
  await admin.enterText('Full name', PROVIDER_NAME);
  await admin.enterText('Email address', email);
  await admin.enterText('Job title', 'Physiotherapist');
  await admin.pressControl('Add provider');

  const password = await collectTemporaryPassword(admin);

  await admin.pressControl('Back');

  return { email, password };
}

async function enrolPatient(admin) {
  const email = createEmail();
  const surgeryDate = addDays(getDateInTimeZone(Date.now(), timeZone), -3);

  await pressTexts(admin, 'Enrol patient');
  await admin.pressControl(/^Time zone/);
  await admin.pressControl(formatTimeZone(timeZone), 'radio');
  await answerEnrolment(admin, { email, providerName: PROVIDER_NAME, studyId: STUDY_ID, surgeryDate });
  await admin.pressControl('Enrol patient');

  return { email, password: await collectTemporaryPassword(admin) };
}

async function prescribeExercise(provider) {
  const { name } = await createExercise({ name: `Bridges ${suffix}` });

  await pressTexts(provider, 'Arthur Penhale', 'Create a plan', 'Add from library');
  await provider.enterText('Search exercises', suffix);
  await pressTexts(provider, name, 'Add 1 exercise', 'Save as version 1');
  await provider.findByText('Version 1 is active');
}

async function withdrawPatient(admin) {
  await pressTexts(admin, 'Participants');
  await admin.enterText('Name, study ID or email', STUDY_ID);
  await pressTexts(admin, 'Arthur Penhale', 'Withdraw from the study');
  await admin.enterText('Reason', 'Moved away');
  await pressTexts(admin, 'Withdraw Arthur');
  await admin.findByText('Withdrawn on');
  await admin.pressControl('Back');
  await admin.pressControl('Back');
}

/** Returns getRows(fileName), which lists this study's lines of a CSV file in the shared zip. */
async function exportStudy(admin) {
  const { fileSystem, shareSheet } = admin.services;

  await pressTexts(admin, 'Export study data', 'Create export');
  await admin.findByText('Your export is ready', {}, { timeout: TEST_TIMEOUT_MS / 2 });

  const zip = await fileSystem.readBlob(shareSheet.getSharedFiles()[0].uri);
  const files = unzipSync(new Uint8Array(await zip.arrayBuffer()));

  return (fileName) =>
    strFromU8(files[fileName])
      .split('\n')
      .filter((line) => line.startsWith(STUDY_ID));
}

test(
  'a study runs from its first admin to an export that holds a withdrawn patient’s data',
  async () => {
    const admin = await completeFirstSignIn(await createAdminAccount());
    const provider = await completeFirstSignIn(await addProvider(admin));
    const patient = await completeFirstSignIn(await enrolPatient(admin));

    await prescribeExercise(provider);
    await saveDiary(patient, { pain: 6, walkMinutes: '25' });
    await patient.findByText('Thank you. Your care team can see it now.');
    await pressTexts(patient, 'Done');
    await withdrawPatient(admin);
    await patient.findByText('You have left the study');

    const getRows = await exportStudy(admin);

    expect(getRows('participants.csv')).toEqual([`${STUDY_ID},left,withdrawn,3,3,0`]);
    expect(getRows('plan_items.csv')).toHaveLength(1);
    expect(getRows('diary_entries.csv')).toEqual([`${STUDY_ID},3,3,6,25,,2,2,2,2,2,10,0`]);
  },
  TEST_TIMEOUT_MS,
);
