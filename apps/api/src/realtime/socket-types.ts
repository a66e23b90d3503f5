import type { ClientToRelayEvents, RelayToClientEvents, UnvalidatedEvents } from '@alcove/protocol';
import type { Server, Socket } from 'socket.io';
import type { SessionInState } from '../auth/sessions';
import type { DeviceChange } from '../services';

/** A hint between instances. PostgreSQL holds the facts, so a lost hint only causes a delay. */
export type ClusterEvent =
  | { kind: 'envelopesStored'; deviceIds: string[] }
  | { kind: 'deviceConnected'; accountId: string; deviceId: string; socketId: string }
  | ({ kind: 'devicesChanged' } & DeviceChange);

interface InstanceEvents {
  clusterEvent: (event: ClusterEvent) => void;
}

type ReceivedEvents = UnvalidatedEvents<ClientToRelayEvents>;
type SocketData = SessionInState<'registered'>;

export type SocketServer = Server<ReceivedEvents, RelayToClientEvents, InstanceEvents, SocketData>;
export type DeviceSocket = Socket<ReceivedEvents, RelayToClientEvents, InstanceEvents, SocketData>;
