import type { ErrorResponse, ServerErrorCode } from '@alcove/protocol';

/** A refusal that the client receives as an `ErrorResponse`. */
export class RequestError extends Error {
  readonly response: ErrorResponse;

  constructor(
    code: ServerErrorCode,
    message: string,
    details: Pick<ErrorResponse, 'retryAfterMs' | 'attemptsLeft'> = {},
  ) {
    super(message);
    this.response = { code, message, ...details };
  }
}
