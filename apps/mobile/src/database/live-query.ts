import type { Unsubscribe } from '../platform/unsubscribe';

export interface LiveQuery<T> {
  /** Runs the query once. */
  getValue: () => Promise<T>;
  /** Reports the current result, and a new one after each commit to a table that the query read. */
  subscribe: (onValue: (value: T) => void, onError: (error: unknown) => void) => Unsubscribe;
}

interface LiveQuerySource<T> {
  /** Runs the query and adds the names of the tables that it reads to `readTables`. */
  runQuery: (readTables: Set<string>) => Promise<T>;
  onCommit: (listener: (writtenTables: string[]) => void) => Unsubscribe;
}

export function createLiveQuery<T>({ runQuery, onCommit }: LiveQuerySource<T>): LiveQuery<T> {
  return {
    getValue: () => runQuery(new Set()),
    subscribe(onValue, onError) {
      let readTables = new Set<string>();
      let isSubscribed = true;

      // The new set stays empty until the query has the mutex, so commits before that are merged.
      function refreshValue(): void {
        readTables = new Set();
        runQuery(readTables).then(
          (value) => isSubscribed && onValue(value),
          (error: unknown) => isSubscribed && onError(error),
        );
      }

      const removeCommitListener = onCommit((writtenTables) => {
        if (writtenTables.some((table) => readTables.has(table))) refreshValue();
      });
      refreshValue();
      return () => {
        isSubscribed = false;
        removeCommitListener();
      };
    },
  };
}
