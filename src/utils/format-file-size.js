import { BYTES_PER_MB } from '@bendwell/domain/media';

import { i18n } from '@/i18n';

const BYTES_PER_KB = 1000;

/** Returns "70 KB" or "12.4 MB". */
export const formatFileSize = (byteCount) =>
  byteCount < BYTES_PER_MB
    ? i18n.t('media:size.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KB) })
    : i18n.t('media:size.megabytes', { size: (byteCount / BYTES_PER_MB).toFixed(1) });
