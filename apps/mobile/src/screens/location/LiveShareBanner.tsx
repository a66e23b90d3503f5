import { LIVE_LOCATION_UPDATE_INTERVAL_MS } from '@alcove/protocol';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { isolateText } from '../../components/formatting/names';
import type { OutgoingShare } from '../../features/location/share-queries';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useCurrentTime } from '../../store/use-current-time';
import { useLiveQuery } from '../../store/use-live-query';
import { formatTimeLeft, SHARE_REFRESH_INTERVAL_MS } from './location-text';

const MAX_UPDATE_DELAY_MS = 3 * LIVE_LOCATION_UPDATE_INTERVAL_MS;

/** Shows the share of the open conversation if it has one, and otherwise all running shares. */
export function LiveShareBanner({
  conversationId,
}: {
  conversationId?: string;
}): ReactElement | null {
  const { location } = useServices();
  const shares = useLiveQuery(useMemo(() => location.watchOutgoingShares(), [location]));
  if (!shares) return null;

  const openShare = shares.find((share) => share.conversationId === conversationId);
  const share = openShare ?? shares[0];
  if (!share) return null;
  if (!openShare && shares.length > 1) {
    return <StopSharingBanner message={`Sharing live location in ${shares.length} chats`} />;
  }
  return <ShareCountdown key={share.id} share={share} isRecipientNamed={!openShare} />;
}

function ShareCountdown({
  share,
  isRecipientNamed,
}: {
  share: OutgoingShare;
  isRecipientNamed: boolean;
}): ReactElement {
  const now = useCurrentTime(SHARE_REFRESH_INTERVAL_MS);
  const recipient = isRecipientNamed ? ` with ${isolateText(share.conversation.title)}` : '';
  const isStalled = now - share.nextUpdateAt > MAX_UPDATE_DELAY_MS;
  const status = isStalled
    ? `Live location${recipient} isn’t updating`
    : `Sharing live location${recipient}`;
  return (
    <StopSharingBanner
      message={`${status} · ${formatTimeLeft(share.expiresAt - now)}`}
      conversationId={share.conversationId}
    />
  );
}

function StopSharingBanner({
  message,
  conversationId,
}: {
  message: string;
  conversationId?: string;
}): ReactElement {
  const { location } = useServices();
  const [stopSharing] = useAsyncAction(() => location.stopLiveShares(conversationId));
  return (
    <Banner
      icon={Navigation}
      message={message}
      action={{ label: 'Stop sharing', onPress: stopSharing }}
    />
  );
}
