// Finds the tables in a statement. It relies on Drizzle's output: lower-case keywords, quoted
// table names, and every value passed as a parameter.
import type { ExecuteSql } from './transaction';

const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/g;
const WRITTEN_TABLE_PATTERN = /^(insert into|update|delete from) "(\w+)"/;

export interface ForeignKey {
  childTable: string;
  parentTable: string;
}

export async function listForeignKeys(executeSql: ExecuteSql): Promise<ForeignKey[]> {
  const rows = await executeSql(
    `SELECT child.name, foreign_key."table"
     FROM sqlite_schema AS child, pragma_foreign_key_list(child.name) AS foreign_key
     WHERE child.type = 'table'`,
    [],
  );
  return rows.map(([child, parent]) => ({
    childTable: String(child),
    parentTable: String(parent),
  }));
}

export function findReadTables(sql: string): string[] {
  return [...sql.matchAll(READ_TABLE_PATTERN)].flatMap(([, table]) => table ?? []);
}

/** Returns the table that `sql` writes and, for a delete, the tables that it cascades to. */
export function findWrittenTables(sql: string, foreignKeys: ForeignKey[]): string[] {
  const [, verb, table] = WRITTEN_TABLE_PATTERN.exec(sql) ?? [];
  if (table === undefined) return [];
  return verb === 'delete from' ? listCascadeTables(table, foreignKeys) : [table];
}

function listCascadeTables(table: string, foreignKeys: ForeignKey[]): string[] {
  const childKeys = foreignKeys.filter(({ parentTable }) => parentTable === table);
  return [table, ...childKeys.flatMap((key) => listCascadeTables(key.childTable, foreignKeys))];
}
