import { describe, expect, it } from 'vitest';
import type { IncomingCallEvent } from '../../platform/push-service';
import {
  decideCallNotification,
  decideChatNotification,
  type ScreenState,
} from './notification-policy';

const MESSAGE = { conversationId: 'a'.repeat(32), unreadMessageCount: 1, missedCallCount: 0 };
const CALL: IncomingCallEvent = { callId: 'c'.repeat(32), type: 'voice', callerName: 'Caller' };
const BACKGROUND: ScreenState = {
  appStatus: 'background',
  isLocked: false,
  visibleConversationId: null,
};

describe('decideChatNotification', () => {
  it.each([
    [1, 0, 'New message'],
    [3, 0, '3 new messages'],
    [0, 1, 'Missed call'],
    [1, 2, '2 missed calls · New message'],
  ])(
    'titles %i messages and %i missed calls "%s"',
    (unreadMessageCount, missedCallCount, expected) => {
      const event = { ...MESSAGE, unreadMessageCount, missedCallCount };

      expect(decideChatNotification(event, BACKGROUND)?.title).toBe(expected);
    },
  );

  it('returns null for the conversation on the screen', () => {
    const screen: ScreenState = {
      appStatus: 'active',
      isLocked: false,
      visibleConversationId: MESSAGE.conversationId,
    };

    expect(decideChatNotification(MESSAGE, screen)).toBeNull();
  });

  it.each<[string, Partial<ScreenState>]>([
    [
      'another conversation is on the screen',
      { appStatus: 'active', visibleConversationId: 'b'.repeat(32) },
    ],
    [
      'the conversation is open in the background',
      { visibleConversationId: MESSAGE.conversationId },
    ],
  ])('notifies while %s', (_description, screen) => {
    expect(decideChatNotification(MESSAGE, { ...BACKGROUND, ...screen })).not.toBeNull();
  });
});

describe('decideCallNotification', () => {
  it('returns null while the app is active', () => {
    expect(decideCallNotification(CALL, { ...BACKGROUND, appStatus: 'active' }, true)).toBeNull();
  });

  it('names the caller on an unlocked phone', () => {
    expect(decideCallNotification(CALL, BACKGROUND, true)?.callerName).toBe('Caller');
  });

  it('names nobody on a locked phone', () => {
    expect(decideCallNotification(CALL, { ...BACKGROUND, isLocked: true }, true)).toEqual({
      callId: CALL.callId,
      title: 'Incoming call',
      callerName: null,
      isFullScreen: true,
    });
  });
});
