import { describe, expect, it } from 'vitest';
import { parseErrorResponse } from './api-error';

describe('parseErrorResponse', () => {
  it.each([
    [502, { code: 'smsUnavailable', message: '' }, 'smsUnavailable'],
    [502, '<html>Bad Gateway</html>', 'noConnection'],
    [403, '<html>Sign in to this network</html>', 'invalidResponse'],
  ])('maps status %i with body %j to %s', (statusCode, body, expectedCode) => {
    expect(parseErrorResponse(statusCode, body).code).toBe(expectedCode);
  });
});
