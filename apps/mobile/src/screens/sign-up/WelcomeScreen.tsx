import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { SignUpScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

/** Shown only in the `signedOut` state, in which the keys have been stored and read back. */
export function WelcomeScreen({ navigation }: SignUpScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen
      margin="wide"
      footer={
        <Button
          label="Continue with phone number"
          onPress={() => navigation.navigate('PhoneNumber')}
        />
      }
    >
      <View style={styles.brand}>
        <Mark size="large" />
        <Heading variant="displayLarge">Alcove</Heading>
        <Text variant="subtitle" color="textSecondary" align="center">
          {'Calls and messages that\nonly your phones can open.'}
        </Text>
      </View>
      <View style={styles.keyStatus}>
        <Icon icon={KeyRound} size="small" color="accentText" />
        <Text variant="bodySmall" color="textSecondary" style={styles.keyStatusText}>
          Your keys were created on this phone
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  keyStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  keyStatusText: { flexShrink: 1 },
});
