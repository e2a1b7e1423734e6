import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { readMessagesBefore } from '@/api/messages-api';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { selectThread, selectUnsentMessages } from '@/store/messages-slice';
import { applyNewestPage, applyOlderPage, createHistory } from '@/utils/thread-history';

/** Returns a thread's messages, newest first. Older pages stay out of the store, so that they are never persisted. */
export function useThreadMessages(patientId) {
  const { firebase } = useServices();
  const { acknowledgedMessages, hasLoaded, newestPage } = useSelector((state) => selectThread(state, patientId));
  const unsentMessages = useSelector((state) => selectUnsentMessages(state, patientId));
  const [storedHistory, setHistory] = useState(() => createHistory(newestPage));
  const history = storedHistory.newestPage === newestPage ? storedHistory : applyNewestPage(storedHistory, newestPage);

  if (history !== storedHistory) {
    setHistory(history);
  }

  async function loadOlderPage() {
    const cursorMessage = history.messages.at(-1);
    const page = await readMessagesBefore(firebase, patientId, cursorMessage);

    setHistory((currentHistory) => applyOlderPage(currentHistory, page, cursorMessage));
  }

  const { error, run } = useAsyncAction(loadOlderPage, { requiresConnection: true });
  const messages = useMemo(
    () => [...unsentMessages, ...acknowledgedMessages, ...history.messages],
    [acknowledgedMessages, history.messages, unsentMessages],
  );

  return { hasLoaded, messages, paging: { error, hasOlder: history.hasOlder, loadOlderPage: run } };
}
