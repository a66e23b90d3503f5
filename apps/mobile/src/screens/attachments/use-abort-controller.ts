import { useEffect, useRef } from 'react';

/** For one operation at a time. `createSignal` aborts the previous one, and so does unmounting. */
export function useAbortController(): [createSignal: () => AbortSignal, abortSignal: () => void] {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function abortSignal(): void {
    controllerRef.current?.abort();
  }

  function createSignal(): AbortSignal {
    abortSignal();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return [createSignal, abortSignal];
}
