import { SECOND_MS } from '@alcove/protocol';
import type { Call } from '../../features/calls/machine/call';
import { useCurrentTime } from '../../store/use-current-time';
import { describeCallStatus } from './call-text';

/** The content of a `Text`. As a component, it is the only part that renders every second. */
export function CallStatusText({ call }: { call: Call }): string {
  return describeCallStatus(call, useCurrentTime(SECOND_MS));
}
