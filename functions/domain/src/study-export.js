/** The callable's timeout, which the app applies to its request too. */
export const EXPORT_TIMEOUT_SEC = 540;
