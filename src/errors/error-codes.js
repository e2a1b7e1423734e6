// The lite SDK reports a network fault as "unknown", and a callable reports it as "internal".
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'network',
  'offline',
  'timeout',
  'unavailable',
  'unknown',
];

const REFUSAL_ERROR_CODES = [
  'functions/already-exists',
  'functions/failed-precondition',
  'functions/invalid-argument',
  'functions/not-found',
  'functions/permission-denied',
  'invalid-argument',
  'permission-denied',
  'refused',
];

export const isNetworkError = (error) => NETWORK_ERROR_CODES.includes(error.code);

/** A refusal is final: the same request would be refused again. */
export const isRefusal = (error) => REFUSAL_ERROR_CODES.includes(error.code);
