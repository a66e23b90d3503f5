import type { Database, Reader } from '../../database/database';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { Clock } from '../../platform/clock';
import { createBackgroundJob, type BackgroundJob } from '../../scheduling/background-job';

export interface QueryJobDependencies {
  clock: Clock;
  database: Database;
  diagnostics: Diagnostics;
}

interface QueryJobOptions<Row> {
  name: string;
  /** Selects the rows that need work. */
  query: (reader: Reader) => PromiseLike<Row[]>;
  run: (rows: [Row, ...Row[]]) => Promise<void>;
}

/** A background job that runs at its creation and after each commit, if `query` has rows. */
export function createQueryJob<Row>(
  { clock, database, diagnostics }: QueryJobDependencies,
  { name, query, run }: QueryJobOptions<Row>,
): BackgroundJob {
  const pendingRows = database.watchQuery(query);
  const job = createBackgroundJob({
    name,
    clock,
    diagnostics,
    async run() {
      const [firstRow, ...otherRows] = await pendingRows.getValue();
      if (firstRow !== undefined) await run([firstRow, ...otherRows]);
    },
  });
  const unsubscribe = pendingRows.subscribe((rows) => {
    if (rows.length > 0) job.requestRun();
  }, job.requestRun);

  return {
    ...job,
    dispose() {
      unsubscribe();
      job.dispose();
    },
  };
}
