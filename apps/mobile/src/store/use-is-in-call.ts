import { useStore } from 'zustand';
import { isCallOngoing } from '../features/calls/machine/call';
import { useServices } from './account-context';

/** True while a call rings or runs, and therefore owns the audio session. */
export function useIsInCall(): boolean {
  return useStore(useServices().calls.store, ({ call }) => isCallOngoing(call));
}
