import { createContext } from 'react';
import type { CallRequest } from '../features/calls/call-actions';
import { useRequiredContext } from './use-required-context';

interface CallLayerValue {
  startCall: (request: CallRequest) => void;
  isCallScreenOpen: boolean;
}

export const CallLayerContext = createContext<CallLayerValue | null>(null);

/** The returned function opens the call screen, or shows why the call cannot start. */
export function useStartCall(): CallLayerValue['startCall'] {
  return useRequiredContext(CallLayerContext, 'CallLayerContext').startCall;
}

/** True while a call screen covers the navigator, whose top screen keeps its focus. */
export function useIsCallScreenOpen(): boolean {
  return useRequiredContext(CallLayerContext, 'CallLayerContext').isCallScreenOpen;
}
