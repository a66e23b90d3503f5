import { useEffect, useState } from 'react';
import type { CallRefusal } from '../../features/calls/call-refusal';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';

type RefusableAction = () => Promise<CallRefusal | null>;

export interface RefusedAction {
  refusal: CallRefusal;
  onRetry: () => void;
  onClose: () => void;
}

/** Runs an action of the call service, and holds its refusal until the user has answered it. */
export function useCallAction(): [
  runAction: (action: RefusableAction) => void,
  refusedAction: RefusedAction | null,
] {
  const { calls } = useServices();
  const { lockScreen } = useAdapters();
  const [result, setResult] = useState<{ action: RefusableAction; refusal: CallRefusal } | null>(
    null,
  );
  const [runAction] = useAsyncAction(async (action: RefusableAction) => {
    setResult(null);
    const refusal = await action();
    setResult(refusal && { action, refusal });
  });

  // A refusal must not outlast the call that it is about, nor show over the lock screen.
  useEffect(
    () =>
      calls.store.subscribe(
        ({ call }) => call?.callId,
        () => setResult(null),
      ),
    [calls],
  );
  useEffect(() => lockScreen.onLockChange(() => setResult(null)), [lockScreen]);

  const refusedAction = result && {
    refusal: result.refusal,
    onRetry: () => runAction(result.action),
    onClose: () => setResult(null),
  };
  return [runAction, refusedAction];
}
