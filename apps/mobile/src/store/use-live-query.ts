import { useEffect, useState } from 'react';
import type { LiveQuery } from '../database/live-query';

type QueryResult<Value> = { query: LiveQuery<Value>; value: Value } | { error: unknown };

interface LiveQueryOptions {
  /** Returns the previous query's value while a new `query` loads, as paging and search need. */
  keepPreviousValue?: boolean;
}

/**
 * The current value of `query`, or `undefined` while it loads. `query` must be memoized.
 * A failed read is thrown to the error boundary.
 */
export function useLiveQuery<Value>(
  query: LiveQuery<Value>,
  { keepPreviousValue = false }: LiveQueryOptions = {},
): Value | undefined {
  const [result, setResult] = useState<QueryResult<Value>>();

  useEffect(
    () =>
      query.subscribe(
        (value) => setResult({ query, value }),
        (error) => setResult({ error }),
      ),
    [query],
  );

  if (result && 'error' in result) {
    throw result.error;
  }
  return keepPreviousValue || result?.query === query ? result?.value : undefined;
}
