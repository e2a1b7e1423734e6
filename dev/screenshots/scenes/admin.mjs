import { pressInOrder } from '../press-in-order.mjs';

const PARTICIPANT = ['Participants', 'Margaret Ellison'];
const EXPORT = ['Export study data', 'Create export'];

const openAdmin = (...controls) => pressInOrder(['Admin', 'tab'], ...controls);

const runSteps =
  (...steps) =>
  async (preview) => {
    for (const step of steps) {
      await step(preview);
    }
  };

const fillField =
  (label, text) =>
  ({ page }) =>
    page.getByLabel(label, { exact: true }).fill(text);

// The steps below replace a service's method in the page, so that no scene changes the seeded study.

const stubNewPassword = ({ page }) =>
  page.evaluate(() => {
    window.bendwell.services.firebase.callFunction = async () => ({ temporaryPassword: 'k7mq-w3xd-9fhp' });
  });

const stubLastAdminRefusal = ({ page }) =>
  page.evaluate(() => {
    const refusal = { code: 'functions/failed-precondition', details: { reason: 'admin.lastAdmin' } };

    window.bendwell.services.firebase.callFunction = () => Promise.reject(refusal);
  });

const stubExport =
  (finalProgress) =>
  ({ page }) =>
    page.evaluate((progress) => {
      const { fileSystem, firebase, mediaStore } = window.bendwell.services;

      firebase.callFunction = async () => ({ key: 'export', patientCount: 12 });
      mediaStore.getUrl = async () => 'url';
      fileSystem.downloadFile = (url, name, { onProgress }) => {
        onProgress(progress);

        return new Promise((resolve) => progress === 1 && resolve({ uri: name }));
      };
    }, finalProgress);

async function signInToEmptyStudy({ page, signIn }) {
  await page.evaluate(() => {
    const { firebase } = window.bendwell.services;
    const { subscribeToDocuments } = firebase;

    firebase.subscribeToDocuments = (query, onDocuments, onError) =>
      subscribeToDocuments(query, (documents) => onDocuments(documents.filter(({ isAdmin }) => isAdmin)), onError);
  });
  await signIn('admin');
}

async function signInWithLongNames({ page, signIn }) {
  await page.evaluate(() => {
    const { firebase } = window.bendwell.services;
    const { subscribeToDocuments } = firebase;
    const lengthenFields = (fields) => ({
      ...fields,
      displayName: `${fields.displayName}-Featherstonehaugh de la Fontaine`,
      email: `orthopaedic.rehabilitation.${fields.email}`,
      jobTitle: 'Advanced orthopaedic physiotherapy practitioner',
      studyId: `NORTHERN-GENERAL-${fields.studyId}`,
    });

    firebase.subscribeToDocuments = (query, onDocuments, onError) =>
      subscribeToDocuments(query, (documents) => onDocuments(documents.map(lengthenFields)), onError);
  });
  await signIn('admin');
}

const createLongNameScene = (name, ...controls) => ({
  name: `${name}-long-names`,
  login: null,
  steps: runSteps(signInWithLongNames, openAdmin(...controls)),
});

export const scenes = [
  { name: 'home', steps: openAdmin() },
  { name: 'home-loading', fault: { kind: 'stall', pattern: '"collection":"users"' }, steps: openAdmin() },
  { name: 'home-offline', steps: runSteps(openAdmin('Staff', 'Back'), ({ setOnline }) => setOnline(false)) },
  { name: 'home-empty-study', login: null, steps: runSteps(signInToEmptyStudy, openAdmin()) },
  {
    name: 'enrol',
    steps: runSteps(
      openAdmin('Enrol patient', ['Left', 'radio'], ['Priya Nair', 'checkbox'], 'Surgery date', 'Done'),
      fillField('Study ID', 'BW-027'),
      fillField('Email address', 'arthur.penhale@example.com'),
      fillField('Full name', 'Arthur Penhale'),
    ),
  },
  { name: 'enrol-invalid', steps: openAdmin('Participants', /^Enrol$/, 'Enrol patient') },
  {
    name: 'time-zones',
    steps: runSteps(openAdmin('Enrol patient', 'Time zone'), fillField('Search by city', 'europe l')),
  },
  { name: 'participants', steps: openAdmin('Participants') },
  { name: 'participants-empty', login: null, steps: runSteps(signInToEmptyStudy, openAdmin('Participants')) },
  {
    name: 'participants-no-matches',
    steps: runSteps(openAdmin('Participants'), fillField('Name, study ID or email', 'Zebedee')),
  },
  { name: 'participant', steps: openAdmin(...PARTICIPANT) },
  { name: 'participant-edit', steps: openAdmin(...PARTICIPANT, 'Correct details') },
  { name: 'participant-providers', steps: openAdmin(...PARTICIPANT, 'Change providers') },
  { name: 'participant-withdraw', steps: openAdmin(...PARTICIPANT, 'Withdraw from the study') },
  { name: 'family-actions', steps: openAdmin(...PARTICIPANT, 'Helen Ellison') },
  { name: 'family-edit', steps: openAdmin(...PARTICIPANT, 'Helen Ellison', 'Correct name or email') },
  { name: 'family-link', steps: openAdmin(...PARTICIPANT, 'Link a family member') },
  { name: 'password-confirmation', steps: openAdmin(...PARTICIPANT, 'New temporary password') },
  {
    name: 'password',
    steps: runSteps(
      openAdmin(...PARTICIPANT, 'New temporary password'),
      stubNewPassword,
      pressInOrder('Create password'),
    ),
  },
  { name: 'staff', steps: openAdmin('Staff') },
  { name: 'staff-add', steps: openAdmin('Staff', 'Add provider') },
  { name: 'staff-member', steps: openAdmin('Staff', 'Priya Nair') },
  {
    name: 'staff-last-admin',
    steps: runSteps(
      openAdmin('Staff', 'Tom Okafor', 'Deactivate'),
      fillField('Reason', 'Leaving the hospital'),
      stubLastAdminRefusal,
      pressInOrder('Deactivate Tom'),
    ),
  },
  { name: 'study-settings', steps: openAdmin('Study settings') },
  { name: 'audit', steps: openAdmin('Audit trail') },
  { name: 'audit-patient', steps: openAdmin('Participants', 'Pauline Webb', 'Audit trail') },
  { name: 'audit-loading', fault: { kind: 'stall', pattern: 'auditEvents' }, steps: openAdmin('Audit trail') },
  {
    name: 'audit-offline',
    steps: runSteps(openAdmin('Staff', 'Back'), ({ setOnline }) => setOnline(false), pressInOrder('Audit trail')),
  },
  { name: 'audit-failed', fault: { kind: 'error', pattern: 'auditEvents' }, steps: openAdmin('Audit trail') },
  { name: 'export', steps: openAdmin('Export study data') },
  { name: 'export-building', fault: { kind: 'stall', pattern: 'exportStudy' }, steps: openAdmin(...EXPORT) },
  { name: 'export-downloading', steps: runSteps(stubExport(0.6), openAdmin(...EXPORT)) },
  { name: 'export-ready', steps: runSteps(stubExport(1), openAdmin(...EXPORT)) },
  { name: 'export-failed', fault: { kind: 'error', pattern: 'exportStudy' }, steps: openAdmin(...EXPORT) },
  { name: 'revisions', steps: pressInOrder('Margaret Ellison', ['Diary', 'tab'], /: pain \d+, walked/) },
  createLongNameScene('participants', 'Participants'),
  createLongNameScene('participant', ...PARTICIPANT),
  createLongNameScene('participant-providers', ...PARTICIPANT, 'Change providers'),
  createLongNameScene('staff', 'Staff'),
].map((scene) => ({ login: 'admin', ...scene }));
