import { and, count, eq, ne, not, sql } from 'drizzle-orm';
import { isAnyOf, runTransaction, type Database, type Queryable } from '../db/database';
import { accounts, organizationMembers as members } from '../db/schema';

interface ImportCounts {
  addedCount: number;
  /** Those of the added members who belonged to another organization. */
  movedCount: number;
  removedCount: number;
}

interface OrganizationSummary {
  name: string;
  memberCount: number;
  signedUpCount: number;
}

/** With `replace`, also removes the members that are not in `accountIds`. */
export function importMembers(
  database: Database,
  { name, accountIds, replace }: { name: string; accountIds: string[]; replace: boolean },
): Promise<ImportCounts> {
  const isListed = isAnyOf(members.accountId, accountIds);

  return runTransaction(database, async (transaction) => {
    const moved = await transaction
      .delete(members)
      .where(and(isListed, ne(members.organizationName, name)));
    const added = await transaction
      .insert(members)
      .select(sql`select unnest(${sql.param(accountIds)}::text[]), ${name}`)
      .onConflictDoNothing();
    const removed = replace
      ? await transaction
          .delete(members)
          .where(and(eq(members.organizationName, name), not(isListed)))
      : null;
    return {
      addedCount: added.rowCount ?? 0,
      movedCount: moved.rowCount ?? 0,
      removedCount: removed?.rowCount ?? 0,
    };
  });
}

/** Resolves with the number of members removed. */
export async function removeMembers(
  database: Queryable,
  name: string,
  accountIds: string[] | 'all',
): Promise<number> {
  const isSelected = accountIds === 'all' ? undefined : isAnyOf(members.accountId, accountIds);
  const { rowCount } = await database
    .delete(members)
    .where(and(eq(members.organizationName, name), isSelected));
  return rowCount ?? 0;
}

export function listOrganizations(database: Queryable): Promise<OrganizationSummary[]> {
  return database
    .select({
      name: members.organizationName,
      memberCount: count(),
      signedUpCount: count(accounts.id),
    })
    .from(members)
    .leftJoin(accounts, eq(accounts.id, members.accountId))
    .groupBy(members.organizationName)
    .orderBy(members.organizationName);
}
