import type { ReactElement } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import { useAdapters } from '../../store/app-context';

/** iOS suspends the socket in the background, and Alcove uses no push vendor. */
export function BackgroundDeliveryNotice(): ReactElement | null {
  const { deviceInfo } = useAdapters();
  if (deviceInfo.operatingSystem !== 'ios') return null;
  return <NoticeCard message="On iPhone, calls and messages arrive only while Alcove is open." />;
}
