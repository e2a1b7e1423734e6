import { isReadOnly } from '@bendwell/domain/patients';
import { DAY_MS } from '@bendwell/domain/time';
import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectOwnPatient } from '@/store/patients-slice';
import { selectUser, selectUserId } from '@/store/session-slice';
import { sessionEnded } from '@/store/shared-actions';

const KINDS_BY_ROLE = {
  patient: ['newMessage', 'callScheduled', 'callReminder', 'diaryReminder'],
  family: ['newMessage', 'callScheduled', 'callReminder'],
  provider: ['newMessage', 'callReminder'],
};
const MAX_PROMPT_COUNT = 3;
const NO_KINDS = [];
const PROMPT_INTERVAL_MS = 3 * DAY_MS;
const RECENT_TAP_COUNT = 20;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    disabledKindsByUserId: {},
    installationId: null,
    localReminderConsultationIds: [],
    pendingTap: null,
    permissionStatus: null,
    promptDismissalTimes: [],
    recentTapEventIds: [],
    registeredUserId: null,
  },
  reducers: {
    deviceRegistrationStarted(state, { payload: { installationId, userId } }) {
      state.installationId = installationId;
      state.registeredUserId = userId;
    },
    deviceUnregistered(state) {
      state.registeredUserId = null;
    },
    exactCallRemindersChanged(state, { payload: consultationIds }) {
      if (!shallowEqual(state.localReminderConsultationIds, consultationIds)) {
        state.localReminderConsultationIds = consultationIds;
      }
    },
    notificationKindSwitched(state, { payload: { isOn, kind, userId } }) {
      const otherKinds = (state.disabledKindsByUserId[userId] ?? []).filter((otherKind) => otherKind !== kind);

      state.disabledKindsByUserId[userId] = isOn ? otherKinds : [...otherKinds, kind];
    },
    notificationPermissionChanged(state, { payload: status }) {
      state.permissionStatus = status;
    },
    notificationPromptDismissed(state, { payload: now }) {
      state.promptDismissalTimes.push(now);
    },
    // Both native libraries can report one tap, and Android reports it again at each launch from the recent apps list.
    notificationTapped(state, { payload: data }) {
      if (!state.recentTapEventIds.includes(data.eventId)) {
        state.pendingTap = data;
        state.recentTapEventIds = [data.eventId, ...state.recentTapEventIds].slice(0, RECENT_TAP_COUNT);
      }
    },
    pendingTapCleared(state) {
      state.pendingTap = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state) => {
      state.localReminderConsultationIds = [];
    });
  },
  selectors: {
    selectInstallationId: (state) => state.installationId,
    selectIsPromptDue: ({ promptDismissalTimes: times }, now) =>
      times.length < MAX_PROMPT_COUNT && times.every((time) => now >= time + PROMPT_INTERVAL_MS),
    selectLocalReminderConsultationIds: (state) => state.localReminderConsultationIds,
    /** Null until the first check. */
    selectNotificationPermission: (state) => state.permissionStatus,
    selectPendingTap: (state) => state.pendingTap,
    /** The user for whom the server may hold this phone's push token. It outlasts sign-out until that is undone. */
    selectRegisteredUserId: (state) => state.registeredUserId,
  },
});

export const {
  deviceRegistrationStarted,
  deviceUnregistered,
  exactCallRemindersChanged,
  notificationKindSwitched,
  notificationPermissionChanged,
  notificationPromptDismissed,
  notificationTapped,
  pendingTapCleared,
} = notificationsSlice.actions;
export const {
  selectInstallationId,
  selectIsPromptDue,
  selectLocalReminderConsultationIds,
  selectNotificationPermission,
  selectPendingTap,
  selectRegisteredUserId,
} = notificationsSlice.selectors;

export const selectDisabledKinds = (state) =>
  state.notifications.disabledKindsByUserId[selectUserId(state)] ?? NO_KINDS;

/** True when the phone allows notifications and the user's switch for `kind` is on. */
export const selectIsNotificationEnabled = (state, kind) =>
  selectNotificationPermission(state) === 'granted' && !selectDisabledKinds(state).includes(kind);

/** The kinds that the signed-in user can receive. A read-only account receives none. */
export function selectNotificationKinds(state) {
  const patient = selectOwnPatient(state);
  const user = selectUser(state);

  return !user || (patient && isReadOnly(patient)) ? NO_KINDS : KINDS_BY_ROLE[user.role];
}
