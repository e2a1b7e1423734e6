import { HOUR_MS, MINUTE_MS } from '@bendwell/domain/time';

import { exportStudy, removeExpiredExports } from '../../functions/src/export/export-study';
import { getObjectSize } from '../../functions/src/media/object-store';
import { createS3UrlSigner } from '../../functions/src/media/s3-url-signer';
import { setPatientStatus } from '../../functions/src/participants/set-patient-status';
import { createStudy } from '../support/create-study';
import { downloadExport } from '../support/download-export';
import { expectRefusal, readAuditEvents, writeConsultation } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const ENROLMENT = {
  enrolledAt: Date.parse('2026-01-03T12:00-08:00'),
  surgeryDate: '2026-01-05',
  timeZone: 'America/Los_Angeles',
};
// Day 5 for the patient, and already day 6 in UTC.
const SAVED_AT = Date.parse('2026-01-10T23:30-08:00');
const RECORD = { date: '2026-01-10', utcOffsetMinutes: -480, createdAt: SAVED_AT, updatedAt: SAVED_AT };
const DOCUMENTS = {
  'diaryEntries/2026-01-10': {
    ...RECORD,
    pain: 0,
    walkMinutes: 20,
    steps: null,
    functionScores: [0, 1, 2, 3, 4],
    functionTotal: 10,
  },
  'exerciseLogs/2026-01-10': { ...RECORD, doneItemIds: ['heel-slides'], setsDoneByItemId: { 'heel-slides': 4 } },
  'romReadings/r1': {
    ...RECORD,
    knee: 'right',
    motion: 'extension',
    angleDeg: -5,
    takenAt: SAVED_AT,
    discardedAt: null,
  },
  'romReadings/r2': {
    ...RECORD,
    knee: 'right',
    motion: 'flexion',
    angleDeg: 90,
    takenAt: SAVED_AT + 1,
    discardedAt: SAVED_AT + 2,
  },
  'messages/m1': {
    senderName: 'Helen Ellison',
    senderRole: 'family',
    kind: 'text',
    body: 'Mum slept badly',
    durationSec: null,
    sentAt: SAVED_AT,
  },
};

const { close, createExercise, createPlan, database, getContext, urlSigner } = createStudy();
let files;
let team;

beforeAll(async () => {
  team = await writeCareTeam(database, { ...ENROLMENT, studyId: 'BW-002' });
  await writeCareTeam(database, { ...ENROLMENT, studyId: 'BW-001', knee: 'both' });

  const { admin, patient, patientId } = team;
  const exercises = [
    await createExercise({ id: 'heel-slides' }),
    await createExercise({ id: 'formula', name: '=SUM(A1,A2)' }),
  ];

  await createPlan(team, exercises, { createdAt: SAVED_AT });
  await writeConsultation(database, team, {
    status: 'requested',
    requestedBy: patient.id,
    reason: 'Sore wound',
    createdAt: SAVED_AT,
    startAt: null,
  });
  await Promise.all(
    Object.entries(DOCUMENTS).map(([path, fields]) => database.writeDocument(`patients/${patientId}/${path}`, fields)),
  );
  await setPatientStatus(getContext(admin, { now: SAVED_AT }), {
    patientId,
    status: 'withdrawn',
    reason: 'Moved away',
  });

  files = await downloadExport(urlSigner, (await exportStudy(getContext(admin))).key);
});
afterAll(close);

const getLines = (name) => files[`${name}.csv`].trimEnd().split('\n');

const getRows = (name) => getLines(name).slice(1);

test('participants are in study ID order, withdrawn ones included', () => {
  expect(getLines('participants')).toEqual([
    'record_id,knee,status,enrolment_day,exit_day,family_count',
    'BW-001,both,active,-2,,1',
    'BW-002,right,withdrawn,-2,5,1',
  ]);
});

test('a pain of 0 is 0, and missing steps are blank', () => {
  expect(getRows('diary_entries')).toEqual(['BW-002,5,5,0,20,,0,1,2,3,4,10,0']);
});

test('a log has a row for each prescribed exercise, with blank sets where none were recorded', () => {
  expect(getRows('exercise_logs')).toEqual(['BW-002,5,1,heel-slides,1,4,6', 'BW-002,5,1,formula,0,,6']);
});

test('text cannot run as a spreadsheet formula', () => {
  expect(getRows('plan_items')[1]).toBe(`BW-002,5,1,,formula,"'=SUM(A1,A2)",3,10,5,2`);
});

test('an extension of -5 stays a number', () => {
  expect(getRows('rom_readings')[0]).toBe('BW-002,5,right,extension,-5,0');
});

test('a discarded reading is marked', () => {
  expect(getRows('rom_readings')[1]).toBe('BW-002,5,right,flexion,90,1');
});

test("messages and calls are events on the patient's own day", () => {
  expect(getRows('message_events')).toEqual(['BW-002,5,family,text,']);
  expect(getRows('call_events')).toEqual(['BW-002,5,,patient,cancelled,']);
});

test('no file has a name, e-mail address, account id, date or free text', () => {
  const { admin, family, patient, patientId, provider } = team;
  const identifiers = [admin, family, patient, provider].flatMap(({ displayName, email, id }) => [
    displayName,
    email,
    id,
  ]);
  const exportedText = Object.values(files).join();

  expect(
    [...identifiers, patientId, '2026', 'slept', 'Sore', 'Moved'].filter((text) => exportedText.includes(text)),
  ).toEqual([]);
});

test('the dictionary lists every exported column once, starting with record_id', () => {
  const tableNames = Object.keys(files)
    .map((name) => name.replace('.csv', ''))
    .filter((name) => name !== 'data_dictionary');
  const columnNames = tableNames.flatMap((name) => getLines(name)[0].split(',').slice(1));

  expect(getRows('data_dictionary').map((row) => row.split(',')[0])).toEqual([
    ...new Set(['record_id', ...columnNames]),
  ]);
});

test("every row of the dictionary has REDCap's 18 columns", () => {
  const columnCounts = getLines('data_dictionary').map((line) => line.replace(/"[^"]*"/g, '').split(',').length);

  expect(new Set(columnCounts)).toEqual(new Set([18]));
});

test('an export is audited', async () => {
  expect(await readAuditEvents(database, 'studyExported', null)).toContainEqual(
    expect.objectContaining({ actorId: team.admin.id, newValues: { patientCount: 2 } }),
  );
});

test('an export that the app left in the store is removed after an hour', async () => {
  const context = getContext(team.admin);
  const { key } = await exportStudy(context);

  await removeExpiredExports({ ...context, now: context.now + HOUR_MS - MINUTE_MS });
  expect(await getObjectSize(urlSigner, key)).toBeGreaterThan(0);

  await removeExpiredExports({ ...context, now: context.now + HOUR_MS + MINUTE_MS });
  expect(await getObjectSize(urlSigner, key)).toBeNull();
});

test('an export is audited before its zip is stored', async () => {
  const context = getContext(team.admin, { now: SAVED_AT });
  const signUrl = (request) =>
    request.method === 'PUT' ? Promise.reject(new Error('Interrupted')) : urlSigner.signUrl(request);

  await expect(exportStudy({ ...context, urlSigner: { signUrl } })).rejects.toThrow('Interrupted');

  expect(await readAuditEvents(database, 'studyExported', null)).toContainEqual(
    expect.objectContaining({ createdAt: SAVED_AT }),
  );
});

test('without object store settings, no patient is read', async () => {
  const readDocuments = jest.fn();
  const context = getContext(team.admin, {
    database: { ...database, readDocuments },
    urlSigner: createS3UrlSigner({}),
  });

  await expectRefusal(exportStudy(context), 'media.notConfigured');

  expect(readDocuments).not.toHaveBeenCalled();
});
