// A history is { messages, hasOlder, newestPage }. `messages` run from the newest backwards, with no gap.
import { MESSAGE_PAGE_SIZE } from '@/api/messages-api';

const isFullPage = (page) => page.length === MESSAGE_PAGE_SIZE;

export const createHistory = (newestPage) => ({ messages: newestPage, hasOlder: isFullPage(newestPage), newestPage });

/** Keeps the messages that have left the listener's page. A page that overlaps none of them starts a new history. */
export function applyNewestPage(history, newestPage) {
  const overlapIndex = history.messages.findIndex((message) => message.id === newestPage.at(-1)?.id);

  return overlapIndex === -1
    ? createHistory(newestPage)
    : { ...history, messages: [...newestPage, ...history.messages.slice(overlapIndex + 1)], newestPage };
}

/** Ignores `page` when the history no longer ends with cursorMessage, which the page was read after. */
export const applyOlderPage = (history, page, cursorMessage) =>
  history.messages.at(-1)?.id === cursorMessage.id
    ? { ...history, messages: [...history.messages, ...page], hasOlder: isFullPage(page) }
    : history;
