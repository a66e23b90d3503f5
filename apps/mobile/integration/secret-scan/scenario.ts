import type { Harness, TestClient } from '../harness';

export interface ScenarioContext {
  harness: Harness;
  /** Two contacts that all scenarios share. Leave them signed in, online and with default settings. */
  sender: TestClient;
  recipient: TestClient;
  /** Registers a value that must appear nowhere unencrypted. */
  addSecret: (name: string, value: string | Uint8Array) => void;
}

/** Each file in `scenarios/` exports this, and uses one feature as a user would. */
export interface ScenarioModule {
  runScenario: (context: ScenarioContext) => Promise<void>;
}
