import { getJoinTime } from '@bendwell/domain/consultations';
import { getNotificationId, MAX_CALL_REMINDER_COUNT } from '@bendwell/domain/notifications';

import { buildCallReminders, buildDiaryReminders } from '@/notifications/build-reminders';
import { clearCancelledReminderIds, readCancelledReminderIds } from '@/notifications/cancelled-reminders';
import { createTaskRunner } from '@/notifications/create-task-runner';
import { selectOwnScheduledCalls } from '@/store/consultations-slice';
import { selectDiaryEntries, selectHasLoadedDiary, selectIsDiaryDue } from '@/store/diary-slice';
import {
  exactCallRemindersChanged,
  selectDisabledKinds,
  selectLocalReminderConsultationIds,
  selectNotificationPermission,
  selectRegisteredUserId,
} from '@/store/notifications-slice';
import { observeStore } from '@/store/observe-store';
import { selectOwnPatient } from '@/store/patients-slice';
import { selectUser, selectUserId } from '@/store/session-slice';
import { createId } from '@/utils/create-id';
import { getLocalDate } from '@/utils/local-dates';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const INPUT_SELECTORS = [
  (state) => selectDiaryEntries(state, selectUser(state)?.patientId).length,
  (state) => selectHasLoadedDiary(state, selectUser(state)?.patientId),
  selectDisabledKinds,
  selectNotificationPermission,
  selectOwnPatient,
  selectOwnScheduledCalls,
  selectRegisteredUserId,
  selectUserId,
];

function buildReminders(state, { isExact, now }) {
  // An inexact alarm can be an hour late, so a phone that has a push token leaves its call reminders to the server.
  const hasLocalCallReminders = isExact || selectRegisteredUserId(state) !== selectUserId(state);
  const callReminders = hasLocalCallReminders ? buildCallReminders(state, now) : [];

  return [...callReminders, ...buildDiaryReminders(state, now)].map((reminder) => ({ ...reminder, isExact }));
}

// A reminder that has just been shown stays in the list, or the server would then push a second one.
function listExactReminderConsultationIds(state, { now, reminders }) {
  const previousIds = selectLocalReminderConsultationIds(state);
  const scheduledIds = reminders.filter(({ isExact }) => isExact).map(({ data }) => data.consultationId);

  return selectOwnScheduledCalls(state)
    .filter((call) => (getJoinTime(call) > now ? scheduledIds : previousIds).includes(call.id))
    .slice(0, MAX_CALL_REMINDER_COUNT)
    .map(({ id }) => id);
}

async function cancelStaleReminders({ keyValueStorage, localNotifications }, state, { now, reminders }) {
  const today = getLocalDate(now);
  const scheduledIds = await localNotifications.getScheduledIds();
  const staleIds = [
    ...scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id)),
    ...(await readCancelledReminderIds(keyValueStorage)),
    // Today's reminder may already be displayed.
    ...(selectIsDiaryDue(state, today) ? [] : [getNotificationId({ kind: 'diaryReminder', date: today })]),
  ];

  await Promise.all(staleIds.map((id) => localNotifications.cancelNotification(id)));
}

/** Keeps the phone's scheduled reminders equal to those that the saved diary and consultations call for. */
export function startReminderSync({ services, store }) {
  const { clock, keyValueStorage, localNotifications } = services;
  let ownerId = selectUserId(store.getState());
  // Empty at launch, so that every reminder is scheduled again: Android drops alarms when an app is force-stopped.
  let scheduledJsonList = [];

  async function scheduleChangedReminders(reminders) {
    const changedReminders = reminders.filter((reminder) => !scheduledJsonList.includes(JSON.stringify(reminder)));

    scheduledJsonList = [];

    for (const { data, ...reminder } of changedReminders) {
      const tapData = { ...data, eventId: createId(), userId: ownerId };

      await localNotifications.scheduleNotification({ ...reminder, data: tapData });
    }

    scheduledJsonList = reminders.map((reminder) => JSON.stringify(reminder));
  }

  async function syncReminders() {
    const state = store.getState();
    const userId = selectUserId(state);

    if (!userId || userId !== ownerId) {
      await Promise.all([localNotifications.cancelAllNotifications(), clearCancelledReminderIds(keyValueStorage)]);
      ownerId = userId;
      scheduledJsonList = [];
    }

    const isExact = await localNotifications.canScheduleExactAlarms();
    const now = clock.getTime();
    const reminders = buildReminders(state, { isExact, now });

    await scheduleChangedReminders(reminders);
    // This comes second, so that it also sees a cancellation push that arrived during the step above.
    await cancelStaleReminders(services, state, { now, reminders });
    store.dispatch(exactCallRemindersChanged(listExactReminderConsultationIds(state, { now, reminders })));
  }

  const { requestRun, stopRunner } = createTaskRunner({ services, source: 'reminderSync' }, syncReminders);
  const stopFunctions = [
    ...INPUT_SELECTORS.map((selectInput) => observeStore(store, selectInput, requestRun)),
    subscribeToForeground(requestRun),
    stopRunner,
  ];

  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
