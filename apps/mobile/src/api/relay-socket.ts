import {
  SECOND_MS,
  type ClientToRelayEvents,
  type HandshakeErrorCode,
  type RelayToClientEvents,
  type SocketAuth,
  type UnvalidatedEvents,
} from '@alcove/protocol';
import { io, type Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../platform/clock';
import { computeRetryDelayMs } from '../scheduling/backoff';

const FIRST_RECONNECT_DELAY_MS = 500;
/** Shorter than the cap on message retries, because a disconnected phone cannot ring. */
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const FINAL_HANDSHAKE_ERROR: HandshakeErrorCode = 'unauthorized';

export interface ConnectionState {
  /** `removed`: the relay no longer accepts this device's token. */
  status: 'connecting' | 'connected' | 'disconnected' | 'removed';
}

export interface RelaySocketOptions {
  serverUrl: string;
  sessionToken: string;
  clock: Clock;
}

interface RelaySocket {
  socket: Socket<UnvalidatedEvents<RelayToClientEvents>, ClientToRelayEvents>;
  store: StoreApi<ConnectionState>;
  /** Drops the current connection or attempt, and starts a new one. */
  restartSocket: () => void;
  dispose: () => void;
}

/**
 * Keeps one Socket.IO socket connected. Socket.IO itself retries after a network failure; this
 * module retries after the relay closes the socket or refuses the handshake.
 */
export function createRelaySocket(options: RelaySocketOptions): RelaySocket {
  const { serverUrl, sessionToken, clock } = options;
  const store = createStore<ConnectionState>(() => ({ status: 'disconnected' }));
  const auth: SocketAuth = { sessionToken, replaceExisting: true };
  const socket: RelaySocket['socket'] = io(serverUrl, {
    auth,
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelay: FIRST_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let refusalCount = 0;
  let cancelRetry: CancelTimer | undefined;
  let isDisposed = false;

  function setStatus(status: ConnectionState['status']): void {
    if (store.getState().status !== status) store.setState({ status });
  }

  function connectSocket(): void {
    if (!isDisposed) socket.connect();
  }

  function scheduleRetry(): void {
    refusalCount += 1;
    const delayMs = computeRetryDelayMs(refusalCount, Math.random());
    cancelRetry = clock.startTimer(Math.min(delayMs, MAX_RECONNECT_DELAY_MS), connectSocket);
  }

  socket.on('connect', () => {
    refusalCount = 0;
    auth.replaceExisting = true;
    setStatus('connected');
  });

  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      // Another socket of this device may have replaced this one. Replacing it in turn would loop.
      auth.replaceExisting = false;
      connectSocket();
    }
    setStatus('disconnected');
  });

  socket.on('connect_error', (error) => {
    const isFinal = error.message === FINAL_HANDSHAKE_ERROR;
    if (!isFinal && !socket.active) scheduleRetry();
    setStatus(isFinal ? 'removed' : 'disconnected');
  });

  return {
    socket,
    store,
    restartSocket() {
      if (isDisposed) return;
      cancelRetry?.();
      socket.disconnect();
      auth.replaceExisting = true;
      setStatus('connecting');
      connectSocket();
    },
    dispose() {
      isDisposed = true;
      cancelRetry?.();
      socket.disconnect();
      socket.off();
    },
  };
}
