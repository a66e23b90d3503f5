import { useState } from 'react';
import { useLifecycle } from './app-context';
import { getErrorMessage } from './error-message';
import { useToast } from './toast-context';

/**
 * Turns an asynchronous `action` into an event handler. A rejection is recorded in the diagnostics,
 * and its message goes to `onError`, or to a toast if that is omitted.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError?: (message: string) => void,
): [runAction: (...args: Arguments) => void, isPending: boolean] {
  const { diagnostics } = useLifecycle();
  const showToast = useToast();
  const [pendingCount, setPendingCount] = useState(0);

  async function runAction(...args: Arguments): Promise<void> {
    setPendingCount((count) => count + 1);
    try {
      await action(...args);
    } catch (error) {
      diagnostics.recordError('screen.runAction', error);
      (onError ?? showToast)(getErrorMessage(error));
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return [(...args) => void runAction(...args), pendingCount > 0];
}
