import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useMainNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/account-context';
import { getUnconfirmedTitle } from './device-text';
import { useOwnDevices } from './use-own-devices';

/** Stays until every active device of the account is confirmed or removed. */
export function UnconfirmedDeviceBanner(): ReactElement | null {
  const navigation = useMainNavigation();
  const { isRemoved } = useAccount();
  const newestDevice = useOwnDevices()?.unconfirmed[0];
  if (!newestDevice || isRemoved) return null;
  return (
    <Banner
      icon={Smartphone}
      tone={newestDevice.isNewer ? 'danger' : 'accent'}
      message={getUnconfirmedTitle(newestDevice)}
      action={{ label: 'Review', onPress: () => navigation.navigate('Devices') }}
    />
  );
}
