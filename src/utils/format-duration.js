/** Returns "1:05" for 65 seconds. */
export function formatDuration(durationSec) {
  const wholeSeconds = Math.floor(durationSec);

  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
