import { useCurrentTime } from '@/hooks/use-current-time';
import { getEndOfDate, getLocalDate } from '@/utils/local-dates';

const getNextMidnight = (now) => getEndOfDate(getLocalDate(now)) + 1;

/** Returns the phone's date, and re-renders at midnight. */
export const useToday = () => getLocalDate(useCurrentTime(getNextMidnight));
