import { MINUTE_MS } from '@bendwell/domain/time';

import { useCurrentTime } from '@/hooks/use-current-time';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const getNextQuarterHour = (now) => now - (now % QUARTER_HOUR_MS) + QUARTER_HOUR_MS;

/** Midnight in every time zone falls on a quarter hour, so this keeps each patient's own date current. */
export const useQuarterHourTime = () => useCurrentTime(getNextQuarterHour);
