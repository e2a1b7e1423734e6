import { isVideoKey } from '@bendwell/domain/library';

import { i18n } from '@/i18n';
import { formatDate } from '@/utils/format-dates';

// Below the usual 200 to 250, because most readers are older adults who follow the steps on a phone.
const WORDS_PER_MINUTE = 120;
const SECONDS_PER_MINUTE = 60;

const joinDetails = (details) => details.filter(Boolean).join(' · ');

function formatLength({ body, durationSec }) {
  if (durationSec >= SECONDS_PER_MINUTE) {
    return i18n.t('learn:length.videoMinutes', { count: Math.round(durationSec / SECONDS_PER_MINUTE) });
  }

  if (durationSec) {
    return i18n.t('learn:length.shortVideo');
  }

  return body && i18n.t('learn:length.readMinutes', { count: Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE) });
}

/** "Swelling · 3 min read" */
export const formatResourceSummary = (resource) => joinDetails([resource.topic, formatLength(resource)]);

/** "Tom Okafor, Nurse · 17 Mar · 3 min read" */
export const formatByline = (resource) =>
  joinDetails([
    [resource.authorName, resource.authorJobTitle].filter(Boolean).join(', '),
    formatDate(resource.publishedAt, 'dayMonth'),
    formatLength(resource),
  ]);

export function getResourceIcon({ kind, mediaKey }) {
  if (isVideoKey(mediaKey)) {
    return 'play-circle-outline';
  }

  return kind === 'studyResource' ? 'bullhorn-outline' : 'text-box-outline';
}
