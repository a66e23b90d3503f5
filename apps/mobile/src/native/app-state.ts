import type { AppState as ReactNativeAppState } from 'react-native';
import type { AppState, AppStatus } from '../platform/app-state';

function toAppStatus(nativeStatus: string | null | undefined): AppStatus {
  return nativeStatus === 'active' || nativeStatus === 'inactive' ? nativeStatus : 'background';
}

export function createAppState(library: typeof ReactNativeAppState): AppState {
  return {
    getStatus: () => toAppStatus(library.currentState),

    onStatusChange(listener) {
      const subscription = library.addEventListener('change', (nativeStatus) => {
        listener(toAppStatus(nativeStatus));
      });
      return () => {
        subscription.remove();
      };
    },
  };
}
