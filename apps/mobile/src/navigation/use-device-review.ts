import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../store/account-context';
import { useMainNavigation } from './routes';

/** Shows the account's other devices after sign-in. */
export function useDeviceReview(): void {
  const navigation = useMainNavigation();
  const { ownDevices } = useServices();
  const { isReviewDue } = useStore(ownDevices.store);

  useEffect(() => {
    if (!isReviewDue) return;
    ownDevices.markReviewShown();
    navigation.navigate('DeviceReview');
  }, [isReviewDue, navigation, ownDevices]);
}
