import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { SheetAction } from '../../components/SheetAction';
import { Text } from '../../components/Text';

interface ShareTransportChoiceProps {
  isDisabled: boolean;
  onChoose: (hasInternetConsent: boolean) => void;
}

/** The one question that a live share asks in Bluetooth only mode. */
export function ShareTransportChoice({
  isDisabled,
  onChoose,
}: ShareTransportChoiceProps): ReactElement {
  return (
    <>
      <Text color="textSecondary">
        You’re in Bluetooth only mode. Your answer applies to this live location until it ends.
      </Text>
      <SheetAction
        icon={Globe}
        label="Yes"
        description="Updates arrive at any distance"
        isDisabled={isDisabled}
        onPress={() => onChoose(true)}
      />
      <SheetAction
        icon={Bluetooth}
        label="No, only nearby"
        description="Updates arrive only in Bluetooth range"
        isDisabled={isDisabled}
        onPress={() => onChoose(false)}
      />
    </>
  );
}
