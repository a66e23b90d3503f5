import { createApiClient, type ApiClient } from '../api/api-client';
import { createRelayConnection, type RelayConnection } from '../api/relay-connection';
import type { Database } from '../database/database';
import { createOutbox, type Outbox } from '../delivery/outbox';
import type { TransportMode } from '../delivery/route';
import { createDeviceDirectory, type DeviceDirectory } from '../devices/device-directory';
import type { LocalDevice } from '../devices/local-device';
import {
  createPresenceSubscription,
  type PresenceSubscription,
} from '../devices/presence-subscription';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { SettingsService } from '../features/settings/settings-service';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { createSessionService, type SessionService } from '../sessions/session-service';

/** What a service can depend on besides other services. Each factory's type names what it uses. */
export interface AccountContext extends PlatformAdapters {
  database: Database;
  diagnostics: Diagnostics;
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  onSettingsChange: SettingsService['store']['subscribe'];
  phoneE164: string;
  sessionToken: string;
  settings: SettingsService;
}

/** The encrypted channel that every feature uses. */
export interface CoreServices {
  api: ApiClient;
  connection: RelayConnection;
  devices: DeviceDirectory;
  presence: PresenceSubscription;
  sessions: SessionService;
  outbox: Outbox;
}

export function createCoreServices(context: AccountContext): CoreServices {
  const api = createApiClient(context);
  const connection = createRelayConnection(context);
  const devices = createDeviceDirectory({ ...context, api });
  const presence = createPresenceSubscription({ ...context, connection, devices });
  const sessions = createSessionService({ ...context, api, connection });
  const outbox = createOutbox({ ...context, connection, devices });
  return { api, connection, devices, presence, sessions, outbox };
}
