import type { Envelope, LinkReply } from '@alcove/protocol';
import { createNanoEvents } from 'nanoevents';
import type { Database } from '../../database/database';
import { wasIdReceived } from '../../delivery/received-ids';
import type { Transport } from '../../delivery/transport';
import type { LocalDevice } from '../../devices/local-device';
import { findCurrentSignedPrekey } from '../../sessions/prekey-rows';
import { LinkError, type LinkDependencies, type LinkPeer } from './link';
import type { LinkTable } from './link-table';

type BluetoothTransport = Transport & Pick<LinkDependencies, 'answerRequest'>;

interface Dependencies {
  database: Database;
  linkTable: LinkTable;
  localDevice: LocalDevice;
}

export function createBluetoothTransport(dependencies: Dependencies): BluetoothTransport {
  const { database, linkTable, localDevice } = dependencies;
  const events = createNanoEvents<{ envelope: (envelope: Envelope) => void }>();
  /** By sender. A device has one envelope in flight, so a later one replaces an abandoned one. */
  const pendingCommits = new Map<string, { nonce: string; resolve: () => void }>();

  async function answerPrekeyRequest(): Promise<LinkReply> {
    const signedPrekey = (await database.runQuery(findCurrentSignedPrekey))?.publicPrekey;
    if (!signedPrekey) throw new LinkError('no signed prekey is stored');
    return { kind: 'prekeyReply', signedPrekey };
  }

  async function answerEnvelope(peer: LinkPeer, envelope: Envelope): Promise<LinkReply> {
    const { fromDevice, to, nonce } = envelope;
    if (fromDevice !== peer.deviceId || to !== localDevice.identity.deviceId) {
      throw new LinkError('envelope.fromDevice and envelope.to must be the ends of the link');
    }
    await new Promise<void>((resolve) => {
      pendingCommits.set(fromDevice, { nonce, resolve });
      events.emit('envelope', envelope);
    });
    // A nonce is recorded only if its envelope was decrypted.
    const isDecrypted = await database.runQuery((reader) =>
      wasIdReceived(reader, peer.accountId, nonce),
    );
    return { kind: 'ack', nonce, isDecrypted };
  }

  return {
    kind: 'bluetooth',
    isReachable: (deviceId) => linkTable.selectLink(deviceId) !== undefined,
    // Also when a link closes, because its envelope can be repeated over the peer's other link.
    onReachable: (listener) => linkTable.store.subscribe(() => listener()),

    async fetchPrekeyBundle(deviceId) {
      const reply = await linkTable.selectLink(deviceId)?.sendRequest({ kind: 'prekeyRequest' });
      if (reply?.kind !== 'prekeyReply') throw new LinkError('prekeyRequest was not answered');
      return { signedPrekey: reply.signedPrekey, oneTimePrekey: null };
    },

    async sendEnvelope(envelope) {
      const link = linkTable.selectLink(envelope.to);
      const reply = await link?.sendRequest({ kind: 'envelope', envelope });
      if (reply?.kind !== 'ack' || reply.nonce !== envelope.nonce) return 'retry';
      // The outbox keeps a `stored` envelope for the resend request that follows.
      return reply.isDecrypted ? 'delivered' : 'stored';
    },

    answerRequest: (peer, request) =>
      request.kind === 'envelope' ? answerEnvelope(peer, request.envelope) : answerPrekeyRequest(),

    onEnvelope: (listener) => events.on('envelope', listener),

    acknowledgeEnvelope({ fromDevice, nonce }) {
      const pendingCommit = pendingCommits.get(fromDevice);
      if (pendingCommit?.nonce !== nonce) return;
      pendingCommits.delete(fromDevice);
      pendingCommit.resolve();
    },
  };
}
