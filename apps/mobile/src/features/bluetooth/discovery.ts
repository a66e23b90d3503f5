import { LINK_HANDSHAKE_RATE_LIMIT, MINUTE_MS } from '@alcove/protocol';
import type { BluetoothConnection, BluetoothRadio } from '../../platform/bluetooth-radio';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { createAddressBackoff } from './address-backoff';
import {
  authenticatePeer,
  type Authentication,
  type AuthenticationDependencies,
} from './authenticate-peer';
import type { LinkTable } from './link-table';
import { createRateLimiter } from './rate-limiter';

/** Android demotes a long scan, and in the background iOS reports a phone once for each scan. */
const SCAN_RESTART_INTERVAL_MS = 2 * MINUTE_MS;

interface Dependencies extends AuthenticationDependencies {
  bluetoothRadio: BluetoothRadio;
  linkTable: Pick<LinkTable, 'addLink'>;
  onPeerAdded: (listener: () => void) => Unsubscribe;
}

/** Advertises, scans, and links with every known peer in range. Stopping closes all connections. */
export function startDiscovery(
  dependencies: Dependencies,
  onScanError: (error: unknown) => void,
): Unsubscribe {
  const { bluetoothRadio, clock, diagnostics, linkTable, onPeerAdded } = dependencies;
  const incomingLimiter = createRateLimiter(clock, LINK_HANDSHAKE_RATE_LIMIT);
  const outgoingLimiter = createRateLimiter(clock, LINK_HANDSHAKE_RATE_LIMIT);
  const backoff = createAddressBackoff(clock);
  const connections = new Set<BluetoothConnection>();
  const activeAddresses = new Set<string>();
  let addedPeerCount = 0;
  let isStopped = false;

  async function openLink(connection: BluetoothConnection): Promise<Authentication> {
    connections.add(connection);
    void connection.closed.then(() => connections.delete(connection));
    const result = await authenticatePeer(dependencies, connection);
    if (result.status !== 'authenticated') return result;
    return { ...result, link: linkTable.addLink(result.link) };
  }

  /** Resolves when `address` may be connected to again. */
  async function maintainLink(address: string): Promise<void> {
    const connection = await bluetoothRadio.connectToPeripheral(address);
    if (isStopped) {
      connection.closeConnection();
      return;
    }
    const previousAddedPeerCount = addedPeerCount;
    const result = await openLink(connection);
    if (result.status === 'authenticated') {
      backoff.recordSuccess(address);
      await result.link.connection.closed;
    } else if (addedPeerCount === previousAddedPeerCount) {
      // A handshake does not try a peer that was added after it began.
      backoff.recordFailure(address, result.status);
    }
  }

  function handleAdvertisement(address: string): void {
    if (activeAddresses.has(address) || backoff.isBackingOff(address)) return;
    if (!outgoingLimiter.consumePoint()) return;
    activeAddresses.add(address);
    maintainLink(address)
      .catch((error: unknown) => {
        diagnostics.recordError('bluetooth.connectToPeer', error);
        backoff.recordFailure(address, 'failed');
      })
      .finally(() => activeAddresses.delete(address));
  }

  function acceptConnection(connection: BluetoothConnection): void {
    if (incomingLimiter.consumePoint()) void openLink(connection);
    else connection.closeConnection();
  }

  function startScan(): Unsubscribe {
    const stopRadioScan = bluetoothRadio.startScan({
      onAdvertisement: handleAdvertisement,
      onError: onScanError,
    });
    const cancelRestart = clock.startTimer(SCAN_RESTART_INTERVAL_MS, () => {
      stopRadioScan();
      stopScan = startScan();
    });
    return () => {
      cancelRestart();
      stopRadioScan();
    };
  }

  // An address that was unknown may belong to the new peer.
  const removePeerListener = onPeerAdded(() => {
    addedPeerCount += 1;
    backoff.clearFailures();
  });
  const stopAdvertising = bluetoothRadio.startAdvertising({
    onConnection: acceptConnection,
    // A phone that cannot advertise still links, as the central.
    onError: (error) => diagnostics.recordError('bluetooth.advertiseService', error),
  });
  let stopScan = startScan();

  return () => {
    isStopped = true;
    removePeerListener();
    stopScan();
    stopAdvertising();
    connections.forEach((connection) => connection.closeConnection());
  };
}
