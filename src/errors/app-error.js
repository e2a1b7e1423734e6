/**
 * An error with the same shape as Firebase's. details.reason is "<namespace>.<name>", and selects the
 * user's text at "<namespace>:refusals.<name>", with the other details as its values.
 */
export class AppError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
