import { getNotificationId } from '@bendwell/domain/notifications';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { captureFault } from '@/errors/capture-fault';
import { useServices } from '@/services/services-context';
import { selectNewestSentAt } from '@/store/messages-slice';
import { markThreadRead, selectHasLoadedCursors } from '@/store/read-cursors-slice';
import { selectUnreadMessages } from '@/store/unread-messages';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const HIDDEN_APP_STATES = ['background', 'inactive'];

const removeThreadNotification = (services, patientId) =>
  services.localNotifications
    .cancelNotification(getNotificationId({ kind: 'newMessage', patientId }))
    .catch((error) => captureFault(services, error, 'notifications'));

/**
 * Marks the thread read, and removes its notification, while isNewestShown, its screen is focused and the app is in
 * the foreground. Returns the id of the first message that was unread during this visit.
 */
export function useReadCursor(patientId, isNewestShown) {
  const services = useServices();
  const store = useStore();
  const hasLoadedCursors = useSelector(selectHasLoadedCursors);
  const newestSentAt = useSelector((state) => selectNewestSentAt(state, patientId));
  const [firstUnreadId, setFirstUnreadId] = useState(null);

  useFocusEffect(
    useCallback(() => {
      function markIfShown() {
        if (isNewestShown && hasLoadedCursors && !HIDDEN_APP_STATES.includes(AppState.currentState)) {
          const oldestUnreadId = selectUnreadMessages(store.getState(), patientId).at(-1)?.id ?? null;

          setFirstUnreadId((currentId) => currentId ?? oldestUnreadId);
          store.dispatch(markThreadRead(patientId, newestSentAt));
          removeThreadNotification(services, patientId);
        }
      }

      markIfShown();

      return subscribeToForeground(markIfShown);
    }, [hasLoadedCursors, isNewestShown, newestSentAt, patientId, services, store]),
  );

  useFocusEffect(useCallback(() => () => setFirstUnreadId(null), []));

  return firstUnreadId;
}
