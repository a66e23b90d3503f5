import type { Identity } from '@alcove/crypto';
import type { Database } from '../database/database';
import type { LocalAccount } from '../database/schema/account';
import { createInternetTransport } from '../delivery/internet-transport';
import { startDelivery } from '../delivery/start-delivery';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { SettingsService } from '../features/settings/settings-service';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { createCoreServices, type AccountContext, type CoreServices } from './core-services';
import { createFeatureServices, type FeatureServices } from './feature-services';
import { createIncomingHandlers } from './payload-handlers';

interface DisposableService {
  dispose: () => Promise<void> | void;
}

/** Everything that belongs to a signed-in account. */
export interface AccountServices extends CoreServices, FeatureServices {
  database: Database;
  delivery: DisposableService;
  foregroundReconnection: DisposableService;
}

interface Dependencies {
  adapters: PlatformAdapters;
  database: Database;
  identity: Identity;
  account: LocalAccount;
  settings: SettingsService;
  diagnostics: Diagnostics;
}

export function createAccountServices(dependencies: Dependencies): AccountServices {
  const { adapters, database, identity, account, settings, diagnostics } = dependencies;
  const context: AccountContext = {
    ...adapters,
    database,
    diagnostics,
    getTransportMode: () => settings.store.getState().transportMode,
    localDevice: { accountId: account.accountId, identity },
    onSettingsChange: settings.store.subscribe,
    phoneE164: account.phoneE164,
    sessionToken: account.sessionToken,
    settings,
  };
  const core = createCoreServices(context);
  const features = createFeatureServices({ ...context, ...core });
  const handlers = createIncomingHandlers({ ...core, ...features });
  const transports = [createInternetTransport(core), features.bluetooth.transport];
  const delivery = startDelivery({ ...context, ...core, handlers }, transports);
  const foregroundReconnection = {
    dispose: adapters.appState.onStatusChange((status) => {
      if (status === 'active') core.connection.openConnection();
    }),
  };

  core.connection.openConnection();
  return { ...core, ...features, database, delivery, foregroundReconnection };
}

/** Disposes every service that has `dispose`, so that none can be left out of sign-out. */
export async function disposeAccountServices(services: AccountServices): Promise<void> {
  const { connection, delivery, ...otherServices } = services;
  try {
    await disposeServices(Object.values(otherServices));
  } finally {
    // These go last, so that a call or a live share can still tell its peers that it has ended.
    await disposeServices([delivery, connection]);
  }
}

async function disposeServices(services: (DisposableService | object)[]): Promise<void> {
  const disposables = services.filter((service) => 'dispose' in service);
  await Promise.all(disposables.map(async (service) => service.dispose()));
}
