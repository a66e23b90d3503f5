import { useEffect, useState } from 'react';
import { useLifecycle } from './app-context';

/**
 * Calls `loadValue` on mount, for data that has no live query. `loadValue` must be stable. The result
 * is `undefined` while loading and after a failure, so use it only for what a screen can go without.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const { diagnostics } = useLifecycle();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    loadValue().then(setValue, (error: unknown) =>
      diagnostics.recordError('screen.loadValue', error),
    );
  }, [diagnostics, loadValue]);

  return value;
}
