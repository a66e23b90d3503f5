import { errorResponseSchema, type ErrorResponse, type ServerErrorCode } from '@alcove/protocol';

export type ApiErrorCode = ServerErrorCode | 'noConnection' | 'invalidResponse';

type ApiErrorDetails = Pick<ErrorResponse, 'retryAfterMs' | 'attemptsLeft'>;

/** What a proxy answers in place of a relay that is down. */
const GATEWAY_STATUS_CODES = [502, 503, 504];

/** Has no `cause`: an axios error holds the request, with its token and phone number. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Set for `lockedOut` and `rateLimited`. */
  readonly retryAfterMs: number | undefined;
  /** Set for `wrongCode`. */
  readonly attemptsLeft: number | undefined;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`relay request failed with code ${code}`);
    this.code = code;
    this.retryAfterMs = details.retryAfterMs;
    this.attemptsLeft = details.attemptsLeft;
  }
}

/** Converts a response whose status is not 2xx. `body` is its parsed JSON, if it has any. */
export function parseErrorResponse(statusCode: number, body: unknown): ApiError {
  const parsed = errorResponseSchema.safeParse(body);
  if (parsed.success) return new ApiError(parsed.data.code, parsed.data);
  const isGatewayError = GATEWAY_STATUS_CODES.includes(statusCode);
  return new ApiError(isGatewayError ? 'noConnection' : 'invalidResponse');
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
