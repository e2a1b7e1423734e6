import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readAuditPage } from '@/api/audit-api';
import { i18n } from '@/i18n';
import { revisionsReceived, revisionsSlice } from '@/store/revisions-slice';
import { patientCachesRemoved } from '@/store/shared-actions';
import { ROSTER_SUBSCRIPTIONS } from '@/sync/admin-subscriptions';
import { describeAuditEvent, listAuditChanges } from '@/utils/describe-audit-event';
import { listDiaryChanges } from '@/utils/list-diary-changes';
import { searchTimeZones } from '@/utils/time-zones';

import { createStubFirebase } from '../support/stub-firebase';

describe('texts for the server', () => {
  const serverSource = ['functions/src', 'functions/domain/src']
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)))
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');

  const findInServer = (pattern) => [...serverSource.matchAll(pattern)].map(([, match]) => match);

  // A text may exist only with a suffix for its context or count.
  function hasRefusalText(reason) {
    const [namespace, name] = reason.split('.');

    return Object.keys(i18n.getResource('en', namespace, 'refusals')).some((key) => key.split('_')[0] === name);
  }

  test('every refusal reason has a text', () => {
    const reasons = findInServer(/'([a-z]+\.[a-z][A-Za-z]+)'/g).filter((text) =>
      i18n.hasResourceBundle('en', text.split('.')[0]),
    );

    expect(reasons).toContain('admin.lastAdmin');
    expect(reasons.filter((reason) => !hasRefusalText(reason))).toEqual([]);
  });

  test('every audit action has a sentence', () => {
    const expressions = findInServer(/\bactions?(?::| =) (.+)/gi);
    // An audit action is a noun and a past participle, such as 'patientEnrolled'.
    const actions = expressions.flatMap((expression) => expression.match(/(?<=')[a-z]+[A-Z]\w+ed(?=')/g) ?? []);

    expect(actions).toContain('adminRevoked');
    expect(actions.filter((action) => !i18n.exists(`admin:audit.actions.${action}`))).toEqual([]);
  });
});

describe('audit events', () => {
  const EVENT = { actorName: 'Tom', subjectName: 'Joan', recordId: null, previousValues: {}, newValues: {} };

  test.each([
    [{ action: 'patientStatusChanged', newValues: { status: 'withdrawn' } }, 'Tom withdrew Joan'],
    [
      { action: 'diaryEntryEdited', actorName: 'Joan', recordId: '2027-03-17' },
      'Joan edited the diary for 17 March 2027',
    ],
    [{ action: 'providerAdded', actorName: null }, 'The system operator added Joan to the staff'],
    [{ action: 'familyMemberLinked', subjectName: 'Samuel' }, 'Tom linked Samuel as family of Joan'],
    [{ action: 'addedInLaterVersion' }, 'Tom made a change'],
  ])('%j reads "%s"', (fields, expectedText) => {
    expect(describeAuditEvent({ ...EVENT, ...fields }, { displayName: 'Joan' })).toBe(expectedText);
  });

  test('a value of false is shown, not treated as absent', () => {
    const event = { previousValues: { isAdmin: false }, newValues: { isAdmin: true } };

    expect(listAuditChanges(event, {})).toEqual([{ label: 'Admin access', previousText: 'No', newText: 'Yes' }]);
  });

  test('an edited article shows only its changed lines', () => {
    const event = {
      previousValues: { body: 'Rest.\nIce for 30 minutes.' },
      newValues: { body: 'Rest.\nIce for 20 minutes.' },
    };

    expect(listAuditChanges(event, {})).toMatchObject([
      { previousText: 'Ice for 30 minutes.', newText: 'Ice for 20 minutes.' },
    ]);
  });

  test('a removed file shows as none', () => {
    const event = { previousValues: { videoKey: 'exercises/lunges/clip.mp4' }, newValues: { videoKey: null } };

    expect(listAuditChanges(event, {})).toEqual([{ label: 'Video', previousText: 'Earlier file', newText: 'None' }]);
  });

  test("a patient's page holds their events alone", async () => {
    const documents = {
      'auditEvents/first': { patientId: 'joan', createdAt: 1000 },
      'auditEvents/second': { patientId: 'dennis', createdAt: 2000 },
    };

    const { events } = await readAuditPage(createStubFirebase({ documents }), { patientId: 'joan' });

    expect(events.map((event) => event.id)).toEqual(['first']);
  });

  test('pages neither skip nor repeat events that share an instant', async () => {
    const ids = Array.from({ length: 30 }, (_, index) => `event-${10 + index}`);
    const documents = Object.fromEntries(ids.map((id) => [`auditEvents/${id}`, { createdAt: 1000 }]));
    const firebase = createStubFirebase({ documents });

    const firstPage = await readAuditPage(firebase, {});
    const secondPage = await readAuditPage(firebase, { lastEvent: firstPage.events.at(-1) });

    expect([...firstPage.events, ...secondPage.events].map((event) => event.id).sort()).toEqual(ids);
  });
});

describe('diary revisions', () => {
  test('only the function question that changed is listed', () => {
    const revision = {
      previousValues: { functionScores: [2, 2, 2, 2, 2] },
      newValues: { functionScores: [0, 2, 2, 2, 2] },
    };

    expect(listDiaryChanges(revision)).toEqual([
      { label: 'Walking from room to room', previousText: 'Hard work', newText: 'Not able yet' },
    ]);
  });

  test('blank steps differ from 0 steps', () => {
    const revision = { previousValues: { steps: null }, newValues: { steps: 0 } };

    expect(listDiaryChanges(revision)).toEqual([{ label: 'Steps', previousText: 'Not given', newText: '0' }]);
  });

  test('they are removed with the patient’s cache', () => {
    const state = revisionsSlice.reducer(
      undefined,
      revisionsReceived({ patientId: 'joan', recordId: '2027-03-17', revisions: [{}] }),
    );

    expect(revisionsSlice.reducer(state, patientCachesRemoved(['joan']))).toEqual({ byPatientId: {} });
  });
});

describe('time zone search', () => {
  test('the selected zone comes first', () => {
    expect(searchTimeZones('', 'Pacific/Auckland')[0]).toBe('Pacific/Auckland');
  });

  test.each(['são paulo', ' SAO_PAULO ', 'America/Sao_Paulo'])('"%s" finds its zone', (searchText) => {
    expect(searchTimeZones(searchText, null)).toEqual(['America/Sao_Paulo']);
  });
});

test('a roster snapshot that arrives after admin access is revoked is dropped', () => {
  const dispatch = jest.fn();
  const getState = () => ({ session: { user: { isAdmin: false } } });

  ROSTER_SUBSCRIPTIONS.forEach(({ createAction }) => createAction([{ id: 'joan' }])(dispatch, getState));

  expect(dispatch).not.toHaveBeenCalled();
});
