import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';

const ConfirmContext = createContext(null);

/** Returns requestConfirmation({ title, message, confirmLabel, cancelLabel, icon, isDestructive }), which resolves with a boolean. */
export const useConfirmation = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    [],
  );

  // A question that is replaced or unmounted before its answer counts as cancelled.
  useEffect(() => () => question?.resolve(false), [question]);

  function answerQuestion(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {question ? (
        <Dialog
          icon={question.icon ?? (question.isDestructive ? 'alert-outline' : 'help-circle-outline')}
          message={question.message}
          title={question.title}
          tone={question.isDestructive ? 'danger' : 'primary'}
          onDismiss={() => answerQuestion(false)}
        >
          <Button
            title={question.confirmLabel}
            variant={question.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerQuestion(true)}
          />
          <Button
            title={question.cancelLabel ?? t('actions.cancel')}
            variant="clear"
            onPress={() => answerQuestion(false)}
          />
        </Dialog>
      ) : null}
    </ConfirmContext>
  );
}
