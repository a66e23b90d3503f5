import { expect, it } from 'vitest';
import type { CallRecord } from '../../database/schema/calls';
import { describeCallRecord } from './call-text';

it.each<[CallRecord['endReason'], number | null, string]>([
  [null, null, 'Voice call'],
  ['hungUp', 278_000, 'Voice call · 5 minutes'],
  ['hungUp', null, 'Voice call · Cancelled'],
  ['missed', null, 'Missed voice call'],
  ['full', null, 'Missed voice call · It was full'],
  ['busy', null, 'Voice call · Busy'],
  ['unanswered', null, 'Voice call · No answer'],
  ['connectionFailed', 8_000, 'Voice call · 8 seconds · Connection failed'],
])('describes endReason %s with durationMs %s', (endReason, durationMs, expectedText) => {
  const call = { kind: 'call', type: 'voice', direction: 'outgoing' } as const;

  expect(describeCallRecord({ ...call, endReason, durationMs })).toBe(expectedText);
});
