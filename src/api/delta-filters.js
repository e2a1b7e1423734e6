import { MINUTE_MS } from '@bendwell/domain/time';

// A write can become visible after one with a later server time, so each delta overlaps the previous one.
const OVERLAP_MS = 5 * MINUTE_MS;

/** Returns the `where` list for documents written since `cursor`, which is the latest stored value of serverTimeField. */
export const createDeltaFilters = (serverTimeField, cursor) =>
  cursor ? [[serverTimeField, '>', cursor - OVERLAP_MS]] : [];
