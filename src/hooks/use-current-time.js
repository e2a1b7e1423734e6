import { DAY_MS, MINUTE_MS } from '@bendwell/domain/time';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const getNextMinute = (now) => now - (now % MINUTE_MS) + MINUTE_MS;

/** Returns the time in epoch ms, and re-renders at getNextDeadline(now) and on return to the foreground. */
export function useCurrentTime(getNextDeadline = getNextMinute) {
  const { clock } = useServices();
  // Each reading is a new object, so that the timer restarts even when the time is unchanged.
  const [reading, setReading] = useState(() => ({ now: clock.getTime() }));
  const deadline = getNextDeadline(reading.now);

  useEffect(() => {
    const readClock = () => setReading({ now: clock.getTime() });
    // setTimeout overflows at about 25 days.
    const delayMs = deadline > reading.now ? Math.min(deadline - clock.getTime(), DAY_MS) : DAY_MS;
    const timer = setTimeout(readClock, Math.max(delayMs, 1));
    const unsubscribe = subscribeToForeground(readClock);

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, deadline, reading]);

  return reading.now;
}
