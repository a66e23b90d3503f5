import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../platform/clock';

const MAX_ENTRY_COUNT = 500;

export interface DiagnosticEntry {
  time: number;
  level: 'info' | 'error';
  text: string;
}

/** A log in memory that the user can read and copy. `name` must be a constant, never user data. */
export interface Diagnostics {
  store: StoreApi<{ entries: DiagnosticEntry[] }>;
  recordEvent: (name: string) => void;
  /** `name` identifies the failed operation, as `area.verbNoun`. */
  recordError: (name: string, error: unknown) => void;
}

export function createDiagnostics(clock: Clock): Diagnostics {
  const store = createStore<{ entries: DiagnosticEntry[] }>(() => ({ entries: [] }));

  function appendEntry(level: DiagnosticEntry['level'], text: string): void {
    store.setState(({ entries }) => ({
      entries: [...entries, { time: clock.getTime(), level, text }].slice(-MAX_ENTRY_COUNT),
    }));
  }

  return {
    store,
    recordEvent: (name) => appendEntry('info', name),
    recordError: (name, error) => appendEntry('error', `${name}: ${describeError(error)}`),
  };
}

/** Omits `error.message`, which can hold SQL parameters, paths, URLs and identifiers. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const code = 'code' in error && typeof error.code === 'string' ? ` (${error.code})` : '';
  const cause = error.cause instanceof Error ? `, caused by ${describeError(error.cause)}` : '';
  return error.name + code + cause;
}
