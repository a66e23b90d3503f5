import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's Back calls `onBack` instead of reaching the navigator. */
export function useBackHandler(onBack: () => void): void {
  // The latest subscription is asked first, so a new `onBack` must not renew this one.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
