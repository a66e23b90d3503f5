import type { Unsubscribe } from './unsubscribe';

export interface IncomingCallEvent {
  callId: string;
  type: 'voice' | 'video';
  callerName: string;
}

export interface IncomingMessageEvent {
  conversationId: string;
  unreadMessageCount: number;
  missedCallCount: number;
}

/** Keeps the device reachable in the background, and announces what arrives. */
export interface PushService {
  /** `token` is the session token of the signed-in device. */
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  onIncomingCall: (listener: (event: IncomingCallEvent) => void) => Unsubscribe;
  onMessage: (listener: (event: IncomingMessageEvent) => void) => Unsubscribe;
  /** An envelope is opaque until it is decrypted, so the features report what it held. */
  reportIncomingCall: (event: IncomingCallEvent) => void;
  reportMessage: (event: IncomingMessageEvent) => void;
}
