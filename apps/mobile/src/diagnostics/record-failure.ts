import type { Diagnostics } from './diagnostics';

/** Waits for an `operation` whose failure must not stop the caller, and records its rejection. */
export async function recordFailure(
  diagnostics: Diagnostics,
  name: string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    diagnostics.recordError(name, error);
  }
}
