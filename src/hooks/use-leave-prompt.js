import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useConfirmation } from '@/confirm/confirm-provider';

/**
 * Asks `question`, the options of requestConfirmation, before the screen is left in any way. Null asks nothing.
 * Returns disablePrompt, to call before leaving on purpose.
 */
export function useLeavePrompt(question, onLeave) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  const handleBeforeRemove = useEffectEvent(async (event) => {
    if (!question || isDisabledRef.current) {
      return;
    }

    event.preventDefault();

    if (await requestConfirmation({ ...question, isDestructive: true })) {
      onLeave?.();
      navigation.dispatch(event.data.action);
    }
  });

  useEffect(() => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)), [navigation]);

  return () => {
    isDisabledRef.current = true;
  };
}
