import type { Position } from '@alcove/protocol';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { isolateText } from '../../components/formatting/names';
import { NoticeCard } from '../../components/NoticeCard';
import { Sheet } from '../../components/Sheet';
import { SheetAction } from '../../components/SheetAction';
import { Text } from '../../components/Text';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useAdapters, useSettings } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { LiveShareForm } from './LiveShareForm';
import { formatAccuracy } from './location-text';
import { ShareTransportChoice } from './ShareTransportChoice';
import { useCurrentPosition } from './use-current-position';

const POSITION_STATUS_TEXTS = {
  locating: 'Finding your position…',
  denied: 'Location isn’t allowed',
  unavailable: 'No position',
};

interface ShareLocationSheetProps {
  conversation: Pick<Conversation, 'id' | 'title'>;
  onClose: () => void;
}

/** Names the recipient, and sends nothing until the user chooses what to send. */
export function ShareLocationSheet({
  conversation,
  onClose,
}: ShareLocationSheetProps): ReactElement {
  const { location } = useServices();
  const { transportMode } = useSettings();
  const state = useCurrentPosition();
  const [chosenDurationMs, setChosenDurationMs] = useState<number | null>(null);

  const [sendLocation, isSending] = useAsyncAction(async (position: Position) => {
    await location.sendLocation(conversation.id, position);
    onClose();
  });
  const [startLiveShare, isStarting] = useAsyncAction(
    async (durationMs: number, hasInternetConsent?: boolean) => {
      await location.startLiveShare({
        conversationId: conversation.id,
        durationMs,
        hasInternetConsent,
      });
      onClose();
    },
  );
  const isPending = isSending || isStarting;

  if (chosenDurationMs !== null) {
    return (
      <Sheet title="Send over internet?" onClose={onClose}>
        <ShareTransportChoice
          isDisabled={isPending}
          onChoose={(hasInternetConsent) => startLiveShare(chosenDurationMs, hasInternetConsent)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Share location" onClose={onClose}>
      <Text color="textSecondary">{`With ${isolateText(conversation.title)}`}</Text>
      {state.status === 'denied' && <PermissionNotice />}
      {state.status === 'unavailable' && (
        <NoticeCard message="This phone can’t find its position. Check that location is turned on." />
      )}
      <SheetAction
        icon={MapPin}
        label="Send current location"
        description={
          state.status === 'located'
            ? formatAccuracy(state.position)
            : POSITION_STATUS_TEXTS[state.status]
        }
        isDisabled={isPending || state.status !== 'located'}
        onPress={() => state.status === 'located' && sendLocation(state.position)}
      />
      <LiveShareForm
        isDisabled={isPending || state.status !== 'located'}
        onSubmit={transportMode === 'bluetoothOnly' ? setChosenDurationMs : startLiveShare}
      />
    </Sheet>
  );
}

function PermissionNotice(): ReactElement {
  const { permissions } = useAdapters();
  const [openSettings] = useAsyncAction(() => permissions.openSettings());
  return (
    <NoticeCard message="To share where you are, allow Alcove to use your location.">
      <Button variant="secondary" label="Open Settings" onPress={openSettings} />
    </NoticeCard>
  );
}
