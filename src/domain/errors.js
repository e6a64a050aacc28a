/** An expected failure. `code` selects the user-facing message under `errors` in the i18n strings. */
export class AppError extends Error {
  constructor(code, message, cause) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.cause = cause;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : 'unexpected';
}
