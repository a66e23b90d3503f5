import { createContext, use } from 'react';
import type { CallRequest } from '../features/calls/call-actions';
import { useRequiredContext } from './use-required-context';

type StartCall = (request: CallRequest) => void;

export const StartCallContext = createContext<StartCall | null>(null);
export const CallScreenOpenContext = createContext(false);

/** The returned function opens the call screen, or shows why the call cannot start. */
export function useStartCall(): StartCall {
  return useRequiredContext(StartCallContext, 'StartCallContext');
}

/** True while a call screen covers the navigator, whose top screen keeps its focus. */
export function useIsCallScreenOpen(): boolean {
  return use(CallScreenOpenContext);
}
