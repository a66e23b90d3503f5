import type { AppStatus } from '../../platform/app-state';
import type { CallNotification, ChatNotification } from '../../platform/notifications';
import type { IncomingCallEvent, IncomingMessageEvent } from '../../platform/push-service';

export interface ScreenState {
  appStatus: AppStatus;
  isLocked: boolean;
  visibleConversationId: string | null;
}

/**
 * Returns null when the user is already looking at the conversation. The notification names
 * neither sender nor content, because the system stores its text outside the encrypted database.
 */
export function decideChatNotification(
  event: IncomingMessageEvent,
  screen: ScreenState,
): ChatNotification | null {
  const { conversationId, unreadMessageCount, missedCallCount } = event;
  if (screen.appStatus === 'active' && screen.visibleConversationId === conversationId) return null;

  const parts = [
    ...describeCount(missedCallCount, 'Missed call', 'missed calls'),
    ...describeCount(unreadMessageCount, 'New message', 'new messages'),
  ];
  return { conversationId, title: parts.join(' · ') };
}

/** Returns null while the app is active, because it then shows the incoming call itself. */
export function decideCallNotification(
  event: IncomingCallEvent,
  screen: ScreenState,
  isFirstAlert: boolean,
): CallNotification | null {
  if (screen.appStatus === 'active') return null;
  return {
    callId: event.callId,
    title: event.type === 'video' ? 'Incoming video call' : 'Incoming call',
    callerName: screen.isLocked ? null : event.callerName,
    // A user who turns the screen off during the ringing must not have it turned on again.
    isFullScreen: isFirstAlert,
  };
}

function describeCount(count: number, singular: string, plural: string): string[] {
  if (count === 0) return [];
  return [count === 1 ? singular : `${count} ${plural}`];
}
