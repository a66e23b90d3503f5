import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { StepScreen } from '../../components/StepScreen';
import { Text } from '../../components/Text';
import type { WipeReason } from '../../keys/wipe-marker';
import type { WipeLocation } from '../../keys/wipe-steps';
import { useLifecycle } from '../../store/app-context';
import { spacing } from '../../theme';
import { listWipeResults, type WipeResult } from './wipe-results';

const OVERLINES: Record<WipeReason, string> = {
  signOut: 'Signed out',
  accountDeletion: 'Account deleted',
  erase: 'Starting over',
};

interface WipeResultScreenProps {
  reason: WipeReason;
  remainingLocations: readonly WipeLocation[];
}

export function WipeResultScreen({
  reason,
  remainingLocations,
}: WipeResultScreenProps): ReactElement {
  const lifecycle = useLifecycle();
  const isComplete = remainingLocations.length === 0;
  return (
    <StepScreen
      overline={OVERLINES[reason]}
      title={isComplete ? 'Erased from\nthis phone.' : 'Some data is still here.'}
      description="Alcove checked each item after removing it."
      footer={
        <>
          <Button
            variant={isComplete ? 'primary' : 'secondary'}
            label="Done"
            onPress={() => void lifecycle.startApp()}
          />
          {!isComplete && <Button label="Try again" onPress={() => void lifecycle.retryWipe()} />}
        </>
      }
    >
      <View role="list" style={styles.list}>
        {listWipeResults(remainingLocations).map((result) => (
          <WipeResultRow key={result.title} {...result} />
        ))}
      </View>
    </StepScreen>
  );
}

function WipeResultRow({ title, detail, isErased }: WipeResult): ReactElement {
  return (
    <View accessible role="listitem" style={styles.row}>
      {isErased ? (
        <Icon icon={Check} color="accentText" label="Erased" />
      ) : (
        <Icon icon={X} color="danger" label="Not erased" />
      )}
      <View style={styles.labels}>
        <Text variant="labelLarge">{title}</Text>
        <Text variant="bodySmall" color={isErased ? 'textSecondary' : 'danger'}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
});
