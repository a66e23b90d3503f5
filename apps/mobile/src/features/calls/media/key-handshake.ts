import {
  acceptCallAnswer,
  acceptCallConfirmation,
  createCallAnswer,
  createCallOffer,
  KeyExchangeError,
  type CallContext,
  type CallKeys,
  type ChatKey,
  type CryptoPrimitives,
  type PendingCallAnswer,
  type PendingCallOffer,
} from '@alcove/crypto';
import type { CallSignalOf } from '@alcove/protocol';
import type { PeerConnection } from '../../../platform/peer-connection';
import type { SendSignal } from './signal-sender';

type HandshakeState =
  | { expectedKind: 'offer' | null }
  | { expectedKind: 'answer'; pendingOffer: PendingCallOffer }
  | { expectedKind: 'confirm'; pendingAnswer: PendingCallAnswer };

/** Runs one pair's key exchange, once, together with the first SDP negotiation. */
interface KeyHandshake {
  sendOffer: () => Promise<void>;
  /** Resolves with the chat key once the peer's MAC has verified and frame encryption is on. */
  handleSignal: (signal: CallSignalOf<'offer' | 'answer' | 'confirm'>) => Promise<ChatKey | null>;
}

interface Dependencies {
  context: CallContext;
  crypto: CryptoPrimitives;
  isOfferer: boolean;
  peerConnection: PeerConnection;
  sendSignal: SendSignal;
}

export function createKeyHandshake(dependencies: Dependencies): KeyHandshake {
  const { context, crypto, isOfferer, peerConnection, sendSignal } = dependencies;
  let state: HandshakeState = { expectedKind: isOfferer ? null : 'offer' };

  async function enableEncryption({ sendingMediaKey, receivingMediaKey }: CallKeys): Promise<void> {
    try {
      await peerConnection.enableFrameEncryption({
        sendKey: sendingMediaKey,
        receiveKey: receivingMediaKey,
      });
    } finally {
      sendingMediaKey.fill(0);
      receivingMediaKey.fill(0);
    }
  }

  async function handleOffer(offer: CallSignalOf<'offer'>): Promise<null> {
    const sessionDescription = await peerConnection.acceptOffer(offer.sessionDescription);
    const { answer, pendingAnswer, chatKey } = createCallAnswer(
      crypto,
      context,
      offer,
      sessionDescription,
    );
    state = { expectedKind: 'confirm', pendingAnswer };
    // The offerer's frames can overtake its `confirm`. They stay unplayed until that verifies.
    await enableEncryption(pendingAnswer.unconfirmedKeys);
    sendSignal({ kind: 'answer', ...answer }, chatKey);
    return null;
  }

  async function handleAnswer(
    answer: CallSignalOf<'answer'>,
    pendingOffer: PendingCallOffer,
  ): Promise<ChatKey> {
    const { confirmation, keys } = acceptCallAnswer(crypto, context, pendingOffer, answer);
    sendSignal({ kind: 'confirm', ...confirmation }, keys.chatKey);
    await enableEncryption(keys);
    await peerConnection.acceptAnswer(answer.sessionDescription);
    return keys.chatKey;
  }

  return {
    async sendOffer() {
      const sessionDescription = await peerConnection.createOffer();
      const { offer, pendingOffer } = createCallOffer(crypto, context, sessionDescription);
      state = { expectedKind: 'answer', pendingOffer };
      sendSignal({ kind: 'offer', ...offer });
    },

    async handleSignal(signal) {
      const previousState = state;
      state = { expectedKind: null };
      if (signal.kind === 'offer' && previousState.expectedKind === 'offer') {
        return handleOffer(signal);
      }
      if (signal.kind === 'answer' && previousState.expectedKind === 'answer') {
        return handleAnswer(signal, previousState.pendingOffer);
      }
      if (signal.kind === 'confirm' && previousState.expectedKind === 'confirm') {
        return acceptCallConfirmation(previousState.pendingAnswer, signal).chatKey;
      }
      throw new KeyExchangeError(
        `expected ${previousState.expectedKind ?? 'no signal'}, received ${signal.kind}`,
      );
    },
  };
}
