import { getTimeZoneNames, getZonedMoment } from '@bendwell/domain/time';

import { containsSearchWords } from '@/utils/contains-search-words';

// Leaves out aliases such as "GB" and fixed offsets such as "Etc/GMT+5", whose sign is reversed.
const CITY_ZONE_PATTERN = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Returns "New York, America" for "America/New_York". */
export const formatTimeZone = (timeZone) => timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');

/** Returns "14:05 · UTC+01:00". */
export const formatZoneTime = (timeZone, now) => getZonedMoment(now, timeZone).format('H:mm · [UTC]Z');

/** Returns the zones that match searchText, with selectedTimeZone and the phone's zone first. */
export function searchTimeZones(searchText, selectedTimeZone) {
  const allZones = getTimeZoneNames();
  const phoneTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const suggestedZones = [selectedTimeZone, phoneTimeZone].filter((zone) => allZones.includes(zone));
  const cityZones = allZones.filter((zone) => CITY_ZONE_PATTERN.test(zone));

  return [...new Set([...suggestedZones, ...cityZones])].filter((zone) => containsSearchWords([zone], searchText));
}
