import { useTranslation } from 'react-i18next';

import { useLeavePrompt } from '@/hooks/use-leave-prompt';

/** Asks before a screen with unsaved edits is left in any way. Returns disablePrompt, to call once they are saved. */
export function useDiscardPrompt(hasEdits, onDiscard) {
  const { t } = useTranslation();

  return useLeavePrompt(hasEdits ? t('discard', { returnObjects: true }) : null, onDiscard);
}
