import { i18n } from '@/i18n';

const EXTENSION_KEYS_BY_SIGN = { '-1': 'past', 0: 'straight', 1: 'short' };

export const formatDegrees = (angleDeg) => i18n.t('rom:degrees', { angleDeg });

/** Returns the words that replace the sign of an extension angle, such as "short of straight", or null for flexion. */
export const formatAngleDirection = ({ angleDeg, motion }) =>
  motion === 'extension' ? i18n.t(`rom:extension.${EXTENSION_KEYS_BY_SIGN[Math.sign(angleDeg)]}`) : null;

export const formatAngleMagnitude = ({ angleDeg }) => formatDegrees(Math.abs(angleDeg));

const appendDirection = (text, reading) => [text, formatAngleDirection(reading)].filter(Boolean).join(' ');

/** Returns "96°" or "8° short of straight". */
export const formatAngle = (reading) => appendDirection(formatAngleMagnitude(reading), reading);

export const formatSpokenAngle = (reading) =>
  appendDirection(i18n.t('rom:spokenDegrees', { count: Math.abs(reading.angleDeg) }), reading);
