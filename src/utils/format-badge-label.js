import { i18n } from '@/i18n';

/** Returns the spoken label of a control that shows a count badge: "Messages, 2 new". */
export const formatBadgeLabel = (label, count) => (count > 0 ? i18n.t('badgeLabel', { label, count }) : label);
