import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/confirm/confirm-provider';

/** Asks before a screen with unsaved edits is left in any way. Returns disablePrompt, to call once they are saved. */
export function useDiscardPrompt(hasEdits, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!hasEdits || isDisabledRef.current) {
          return;
        }

        event.preventDefault();

        const isConfirmed = await requestConfirmation({
          title: t('discard.title'),
          message: t('discard.message'),
          confirmLabel: t('discard.confirm'),
          cancelLabel: t('discard.cancel'),
          isDestructive: true,
        });

        if (isConfirmed) {
          onDiscard?.();
          navigation.dispatch(event.data.action);
        }
      }),
    [hasEdits, navigation, onDiscard, requestConfirmation, t],
  );

  return () => {
    isDisabledRef.current = true;
  };
}
