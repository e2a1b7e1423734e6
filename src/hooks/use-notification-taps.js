import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { openNotificationScreen } from '@/navigation/notification-routes';
import { ROUTES } from '@/navigation/routes';
import { useServices } from '@/services/services-context';
import { pendingTapCleared, selectPendingTap } from '@/store/notifications-slice';
import { selectUser } from '@/store/session-slice';
import { getLocalDate } from '@/utils/local-dates';

/** Opens the screen of a tapped notification. The tabs call it, so a tap waits until the account's screens exist. */
export function useNotificationTaps() {
  const { clock } = useServices();
  const container = useContext(NavigationContainerRefContext);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const data = useSelector(selectPendingTap);
  const user = useSelector(selectUser);

  useEffect(() => {
    if (!data) {
      return;
    }

    dispatch(pendingTapCleared());

    // Leaving the Call screen would hang up.
    if (data.userId === user.id && container.getCurrentRoute()?.name !== ROUTES.call) {
      const today = getLocalDate(clock.getTime());

      // A stack that has just mounted stores its initial state after this effect, which would undo the navigation.
      queueMicrotask(() => openNotificationScreen({ data, navigation, role: user.role, today }));
    }
  }, [clock, container, data, dispatch, navigation, user]);
}
