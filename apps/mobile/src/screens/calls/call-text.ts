import { MAX_CALL_PARTICIPANT_COUNT, MINUTE_MS, type CallType } from '@alcove/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { partition } from 'es-toolkit/array';
import { isolateText } from '../../components/formatting/names';
import { formatCount, formatDuration } from '../../components/formatting/quantities';
import type { CallEndReason, CallRecord } from '../../database/schema/calls';
import {
  getCallStatus,
  isGroupCall,
  isPeerActive,
  type Call,
} from '../../features/calls/machine/call';
import type { Contact } from '../../features/contacts/contact-queries';

export const CALL_TYPE_LABELS: Record<CallType, string> = {
  voice: 'Voice call',
  video: 'Video call',
};

export const END_REASON_TEXTS: Record<CallEndReason, { title: string; advice?: string }> = {
  hungUp: { title: 'Call ended' },
  unanswered: { title: 'No answer', advice: 'They’ll see that you called.' },
  declined: { title: 'Declined', advice: 'They can’t talk right now.' },
  busy: { title: 'Busy', advice: 'They’re in another call, and will see that you called.' },
  missed: { title: 'Call ended', advice: 'They hung up before you joined.' },
  full: {
    title: 'Call is full',
    advice: `A call holds ${MAX_CALL_PARTICIPANT_COUNT} people, and the others joined first.`,
  },
  answeredElsewhere: { title: 'Answered on another device' },
  connectionFailed: { title: 'Connection failed', advice: 'Check your network and try again.' },
  encryptionFailed: {
    title: 'Couldn’t be secured',
    advice: 'An encryption check failed, so Alcove ended the call. It never continues unencrypted.',
  },
  microphoneFailed: {
    title: 'Microphone unavailable',
    advice: 'Close any other app that is using the microphone, and try again.',
  },
};

export function describeCallRecord({ type, endReason, durationMs }: CallRecord): string {
  const label = CALL_TYPE_LABELS[type];
  if (endReason === null) return label;
  if (endReason === 'missed') return `Missed ${type} call`;
  if (endReason === 'full') return `Missed ${type} call · It was full`;

  const duration = durationMs === null ? null : describeDuration(durationMs);
  if (endReason === 'hungUp') return `${label} · ${duration ?? 'Cancelled'}`;
  return [label, duration, END_REASON_TEXTS[endReason].title].filter(Boolean).join(' · ');
}

/** In words, because `4:38` beside a time of day would read as another one. */
function describeDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs, {
    unit: durationMs < MINUTE_MS ? 'second' : 'minute',
  });
}

/** Names the saved contacts and counts the rest. */
export function describeGroup(members: Contact[]): string {
  const [savedMembers, otherMembers] = partition(members, ({ isSaved }) => isSaved);
  const names = savedMembers
    .map(({ displayName }) => isolateText(displayName))
    .sort()
    .join(', ');
  if (otherMembers.length === 0) return names;
  const otherCount = formatCount(otherMembers.length, 'other');
  return names === '' ? otherCount : `${names} and ${otherCount}`;
}

export function describeCallStatus(call: Call, time: number): string {
  switch (getCallStatus(call)) {
    case 'calling':
      return 'Calling';
    case 'connecting':
      return 'Connecting';
    case 'reconnecting':
      return 'Reconnecting';
    case 'active': {
      const participantCount = call.peers.filter(isPeerActive).length + 1;
      const label = isGroupCall(call) ? `${participantCount} in call` : 'Connected';
      return `${label} · ${formatDuration(time - (call.connectedAt ?? time))}`;
    }
  }
}
