import type { TestServer } from '@alcove/api/testing';
import { ONE_TIME_PREKEY_TARGET_COUNT } from '@alcove/protocol';
import type { FakeAdapterOptions, FakeAdapters } from '../../dev/fakes/fake-adapters';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import type { AccountServices } from '../../src/application/account-services';
import type { Lifecycle } from '../../src/application/lifecycle';
import type { LifecycleState } from '../../src/application/lifecycle-state';
import type { AuthService, VerifyCodeResult } from '../../src/features/auth/auth-service';
import type { DeviceKeys } from '../../src/keys/device-keys';
import type { OperatingSystem } from '../../src/platform/device-info';
import type { SqlValue } from '../../src/platform/sqlite';
import { createAppProcess, type AppProcess } from './app-process';
import { readStoredKeys } from './stored-keys';
import type { TcpProxy } from './tcp-proxy';
import { waitUntil } from './wait-until';

// A request on a new connection reaches the proxy within this many turns of the event loop.
const IDLE_POLL_COUNT = 5;

export interface TestClientOptions extends Omit<
  FakeAdapterOptions,
  'serverUrl' | 'storage' | 'clock'
> {
  phoneE164: string;
  displayName?: string;
  operatingSystem?: OperatingSystem;
  /** Runs before every launch, on that launch's new adapters. */
  prepareAdapters?: (adapters: FakeAdapters) => void;
}

/** A fake phone that runs the real app against the test server. It does not depend on Vitest. */
export class TestClient {
  readonly phoneE164: string;
  readonly storage: FakePhoneStorage;
  private readonly processes: AppProcess[] = [];
  private isOnline = true;

  constructor(
    private readonly server: TestServer,
    private readonly options: TestClientOptions,
  ) {
    this.phoneE164 = options.phoneE164;
    this.storage = new FakePhoneStorage(options.operatingSystem);
  }

  get process(): AppProcess {
    const process = this.processes.at(-1);
    if (!process) throw new Error('the app has not been launched');
    return process;
  }

  get adapters(): FakeAdapters {
    return this.process.adapters;
  }

  get clock(): FakeClock {
    return this.adapters.clock;
  }

  get network(): TcpProxy {
    return this.process.network;
  }

  get lifecycle(): Lifecycle {
    return this.process.lifecycle;
  }

  get state(): LifecycleState {
    return this.lifecycle.store.getState();
  }

  get auth(): AuthService {
    return this.requireState('signedOut').auth;
  }

  get services(): AccountServices {
    return this.requireState('signedIn').services;
  }

  get accountId(): string {
    return this.requireState('signedIn').account.accountId;
  }

  get keys(): DeviceKeys {
    return readStoredKeys(this.storage);
  }

  get deviceId(): string {
    return this.keys.identity.deviceId;
  }

  requireState<Status extends LifecycleState['status']>(
    status: Status,
  ): Extract<LifecycleState, { status: Status }> {
    if (this.state.status !== status) {
      throw new Error(`status must be ${status}, received ${this.state.status}\n${this.readLog()}`);
    }
    return this.state as Extract<LifecycleState, { status: Status }>;
  }

  /** Kills the app if it is running, then launches it. Also resolves if the launch crashes. */
  async launchApp(prepareAdapters?: (adapters: FakeAdapters) => void): Promise<void> {
    this.killApp();
    const previousClock = this.processes.at(-1)?.adapters.clock ?? this.server.clock;
    const process = await createAppProcess({
      ...this.options,
      serverUrl: this.server.url,
      storage: this.storage,
      clock: new FakeClock(previousClock.getTime()),
    });
    this.processes.push(process);
    process.network.setOnline(this.isOnline);
    this.options.prepareAdapters?.(process.adapters);
    prepareAdapters?.(process.adapters);
    await Promise.race([process.lifecycle.startApp(), process.crash]);
  }

  killApp(): void {
    this.processes.at(-1)?.adapters.faults.crashProcess();
  }

  /** Uninstalls the app, installs it again and signs up with the same number. */
  async reinstallApp(): Promise<void> {
    this.killApp();
    this.storage.uninstallApp();
    await this.launchApp();
    await this.signUp();
  }

  /** Requests a code, and enters the one that the server sent. */
  async submitCode(phoneE164 = this.phoneE164): Promise<VerifyCodeResult> {
    const { auth } = this;
    const request = await auth.requestCode(phoneE164);
    if (request.status !== 'sent') return request;
    return auth.verifyCode(phoneE164, this.server.getLastCode(phoneE164));
  }

  /** Resolves when the device is connected and others can start a session with it. */
  async signUp(): Promise<void> {
    await this.submitCode();
    const { displayName = 'Test user' } = this.options;
    await this.services.profile.saveProfile({ displayName });
    await this.waitUntilConnected();
    await waitUntil(async () => {
      const [[prekeyCount, pendingCount] = []] = await this.executeSql(
        'SELECT count(*), sum(NOT is_uploaded) FROM prekeys',
      );
      return Number(prekeyCount) > ONE_TIME_PREKEY_TARGET_COUNT && pendingCount === 0;
    });
  }

  async waitUntilConnected(): Promise<void> {
    await waitUntil(() => this.services.connection.store.getState().status === 'connected');
  }

  /** Resolves when the app has had no request pending and used no storage for several polls. */
  async waitUntilIdle(): Promise<void> {
    const { operations } = this.adapters.faults;
    let previousOperationCount = operations.length;
    let idlePollCount = 0;
    await waitUntil(() => {
      const isIdle =
        operations.length === previousOperationCount && !this.network.hasPendingRequest();
      previousOperationCount = operations.length;
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
      return idlePollCount === IDLE_POLL_COUNT;
    });
  }

  /** The phone stays offline across launches. */
  async goOffline(): Promise<void> {
    this.isOnline = false;
    if (this.processes.length === 0) return;
    this.network.setOnline(false);
    if (this.state.status !== 'signedIn') return;
    await waitUntil(() => this.services.connection.store.getState().status !== 'connected');
  }

  /** Reconnects without the backoff, and resolves when the server has answered. */
  async goOnline(): Promise<void> {
    this.isOnline = true;
    this.network.setOnline(true);
    if (this.state.status !== 'signedIn') return;
    const { connection } = this.services;
    await waitUntil(() => {
      connection.openConnection();
      return ['connected', 'removed'].includes(connection.store.getState().status);
    });
  }

  /** Uses the app's own connection, so it also sees an uncommitted transaction. */
  executeSql(sql: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    return this.process.executeSql(sql, parameters);
  }

  /** The traffic of every launch. */
  readTraffic(): Buffer[] {
    return this.processes.flatMap(({ network }) => network.readTraffic());
  }

  /** The diagnostics of every launch. */
  readLog(): string {
    return this.processes
      .flatMap(({ lifecycle }) => lifecycle.diagnostics.store.getState().entries)
      .map(({ text }) => text)
      .join('\n');
  }

  async dispose(): Promise<void> {
    this.killApp();
    await Promise.all(this.processes.splice(0).map(({ network }) => network.dispose()));
    this.storage.dispose();
  }
}
