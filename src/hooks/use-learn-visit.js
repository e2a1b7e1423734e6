import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { ROUTES } from '@/navigation/routes';
import { markResourcesSeen } from '@/store/resources-slice';

/**
 * Marks the resources shown as seen when the user leaves Learn for another tab, for Settings or for another app.
 * newestPublishedAt is that of the first listed resource, or 0 for an empty list.
 */
export function useLearnVisit(newestPublishedAt, onTabLeave) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSelectedTab = useNavigationState(({ index, routes }) => routes[index].name === ROUTES.learn);
  const newestShownAtRef = useRef(0);
  const endVisit = useEffectEvent(() => dispatch(markResourcesSeen(newestShownAtRef.current)));
  const notifyTabLeave = useEffectEvent(onTabLeave);

  useEffect(() => {
    if (isFocused) {
      newestShownAtRef.current = Math.max(newestShownAtRef.current, newestPublishedAt);
    } else if (navigation.getParent().getState().routes.at(-1).name === ROUTES.settings) {
      endVisit();
    }
  }, [isFocused, navigation, newestPublishedAt]);

  useEffect(() => {
    if (!isSelectedTab) {
      return undefined;
    }

    const subscription = AppState.addEventListener('change', (appState) => appState === 'background' && endVisit());

    return () => {
      subscription.remove();
      endVisit();
      notifyTabLeave();
    };
  }, [isSelectedTab]);
}
