import type { CallSignalOf } from '@alcove/protocol';
import type { PeerConnection } from '../../../platform/peer-connection';
import type { LoadIceServers } from './ice-servers';
import type { SendSignal } from './signal-sender';

/** Finds a new network route for a link, which keeps its keys. Only the offerer makes offers. */
interface IceRestart {
  requestRestart: () => Promise<void>;
  handleSignal: (
    signal: CallSignalOf<'restartRequest' | 'restartOffer' | 'restartAnswer'>,
  ) => Promise<void>;
}

interface Dependencies {
  isOfferer: boolean;
  loadIceServers: LoadIceServers;
  peerConnection: PeerConnection;
  sendSignal: SendSignal;
}

export function createIceRestart(dependencies: Dependencies): IceRestart {
  const { isOfferer, loadIceServers, peerConnection, sendSignal } = dependencies;
  let generation = 0;

  async function sendOffer(): Promise<void> {
    const sessionDescription = await peerConnection.restartIce(await loadIceServers());
    generation += 1;
    sendSignal({ kind: 'restartOffer', generation, sessionDescription });
  }

  return {
    async requestRestart() {
      if (isOfferer) await sendOffer();
      else sendSignal({ kind: 'restartRequest', generation });
    },

    async handleSignal(signal) {
      if (!isOfferer && signal.kind === 'restartOffer') {
        generation = signal.generation;
        const sessionDescription = await peerConnection.acceptOffer(signal.sessionDescription);
        sendSignal({ kind: 'restartAnswer', generation, sessionDescription });
      }
      // A request or an answer of an earlier generation has crossed a newer offer.
      if (!isOfferer || signal.generation !== generation) return;
      if (signal.kind === 'restartRequest') await sendOffer();
      if (signal.kind === 'restartAnswer')
        await peerConnection.acceptAnswer(signal.sessionDescription);
    },
  };
}
