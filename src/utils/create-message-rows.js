import { formatNameList } from '@/utils/describe-members';
import { formatDay } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';
import { getFirstName } from '@/utils/names';

const getYear = (date) => date.slice(0, 4);

const formatDayHeading = (date, today) =>
  formatDay(date, today, getYear(date) === getYear(today) ? 'weekdayDayMonthLong' : 'dayMonthYear');

/** Lists each other member's name, with the newest of the user's messages that they have seen. */
const listReaders = (messages, { lastReadAtByUserId, membersByUserId, userId }) =>
  Object.entries(lastReadAtByUserId)
    .filter(([readerId]) => readerId !== userId && membersByUserId[readerId])
    .map(([readerId, lastReadAt]) => ({
      name: getFirstName(membersByUserId[readerId].displayName),
      lastSeenMessage: messages.find(({ senderId, sentAt }) => senderId === userId && sentAt && sentAt <= lastReadAt),
    }));

/** Returns MessageRow's props for each of `messages`, which are newest first. An unsent message counts as today's. */
export function createMessageRows(messages, { lastReadAtByUserId, membersByUserId, today, userId }) {
  const dates = messages.map(({ sentAt }) => (sentAt ? getLocalDate(sentAt) : today));
  const readers = listReaders(messages, { lastReadAtByUserId, membersByUserId, userId });

  return messages.map((message, index) => ({
    message,
    dayHeading: dates[index] === dates[index + 1] ? null : formatDayHeading(dates[index], today),
    isOwn: message.senderId === userId,
    readerNames: formatNameList(readers.filter((reader) => reader.lastSeenMessage === message).map(({ name }) => name)),
    senderJobTitle: membersByUserId[message.senderId]?.jobTitle,
  }));
}
