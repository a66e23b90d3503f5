import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'invalidSignature',
    'wrongCode',
    'codeExpired',
    'unauthorized',
    'deviceRemoved',
    'notFound',
    'conflict',
    'payloadTooLarge',
    'lockedOut',
    'rateLimited',
    'serverError',
    'smsUnavailable',
    'quotaExceeded',
  ]),
  message: z.string(),
  retryAfterMs: z.number().optional(),
  attemptsLeft: z.number().optional(),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;
export type ServerErrorCode = ErrorResponse['code'];

export const HTTP_STATUS_BY_ERROR_CODE: Record<ServerErrorCode, number> = {
  invalidRequest: 400,
  invalidSignature: 400,
  wrongCode: 401,
  codeExpired: 401,
  unauthorized: 401,
  deviceRemoved: 403,
  notFound: 404,
  conflict: 409,
  payloadTooLarge: 413,
  lockedOut: 429,
  rateLimited: 429,
  serverError: 500,
  smsUnavailable: 502,
  quotaExceeded: 507,
};
