type DatabaseErrorCode = 'constraint' | 'storage';

/** A statement that SQLite refused. Drizzle rethrows it as the `cause` of its own error. */
export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';
  readonly code: DatabaseErrorCode;

  constructor(cause: unknown) {
    super(`SQL statement failed: ${String(cause)}`, { cause });
    // op-sqlite reports SQLite's message but not its result code.
    this.code = this.message.includes('constraint failed') ? 'constraint' : 'storage';
  }
}

/** True if the database failed for a reason unrelated to the data, such as a full disk. */
export function isStorageFailure(error: unknown): boolean {
  if (error instanceof DatabaseError) return error.code === 'storage';
  return error instanceof Error && isStorageFailure(error.cause);
}
