import { useMemo, type ReactElement } from 'react';
import { Text } from '../../components/Text';
import { hasEnded } from '../../features/location/live-locations';
import { useServices } from '../../store/account-context';
import { useHourCycle } from '../../store/hour-cycle-context';
import { useCurrentTime } from '../../store/use-current-time';
import { useLiveQuery } from '../../store/use-live-query';
import { getBubbleColors } from '../chat/bubble-colors';
import type { MessageBodyProps } from '../chat/MessageBody';
import { describeLastUpdate, describeLiveStatus, SHARE_REFRESH_INTERVAL_MS } from './location-text';
import { LocationBody } from './LocationBody';

export function LiveLocationBody(props: MessageBodyProps): ReactElement | null {
  const { sequence } = props.message;
  const { location } = useServices();
  const liveLocation = useLiveQuery(
    useMemo(() => location.watchLiveLocation(sequence), [location, sequence]),
  );
  const now = useCurrentTime(SHARE_REFRESH_INTERVAL_MS);
  const hourCycle = useHourCycle();
  const colors = getBubbleColors(props.message);
  if (!liveLocation) return null;

  const { position } = liveLocation;
  const isLive = !hasEnded(liveLocation, now);
  return (
    <>
      <Text variant="labelSmall" color={isLive ? colors.accent : colors.secondary}>
        {describeLiveStatus(liveLocation, now)}
      </Text>
      {position && (
        <LocationBody
          {...props}
          position={position}
          caption={describeLastUpdate(liveLocation, hourCycle)}
        />
      )}
      {!position && isLive && <Text color={colors.primary}>No position yet</Text>}
    </>
  );
}
