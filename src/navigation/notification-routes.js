import { canCreateEntry } from '@bendwell/domain/diary';

import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';

const openScreen = (navigation, routeName, params) => navigation.navigate(routeName, params, { pop: true });

const openThread = ({ data: { patientId }, navigation, role }) =>
  role === 'provider'
    ? openScreen(navigation, ROUTES.patientDetail, { patientId, tab: 'messages' })
    : openTab(navigation, ROUTES.messages);

const openCalls = ({ navigation, role }) =>
  role === 'provider' ? openTab(navigation, ROUTES.calls) : openScreen(navigation, ROUTES.calls);

const openDiary = ({ data: { date }, navigation, today }) =>
  openScreen(navigation, ROUTES.diary, { date: canCreateEntry(date, today) ? date : today });

const OPENERS_BY_KIND = {
  newMessage: openThread,
  callScheduled: openCalls,
  callReminder: openCalls,
  diaryReminder: openDiary,
};

/** `request` is { data, navigation, role, today }, where `data` is the tapped notification's. */
export const openNotificationScreen = (request) => OPENERS_BY_KIND[request.data.kind]?.(request);

/** True when `route` shows the thread of patientId. A provider's Messages tab is a list of threads. */
export const isThreadRoute = ({ name, params }, { patientId, role }) =>
  role === 'provider'
    ? name === ROUTES.patientDetail && params.patientId === patientId && params.tab === 'messages'
    : name === ROUTES.messages;
