import type { Reader } from './transaction';

/**
 * Builds a statement's SQL once for each database. Drizzle takes longer to build a statement than
 * SQLite takes to run it, so the statements that run for every message use this.
 */
export function defineStatement<Handle extends Reader, Statement>(
  buildStatement: (handle: Handle) => { prepare: () => Statement },
): (handle: Handle) => Statement {
  const statements = new WeakMap<Handle, Statement>();
  return (handle) => {
    const statement = statements.get(handle) ?? buildStatement(handle).prepare();
    statements.set(handle, statement);
    return statement;
  };
}
