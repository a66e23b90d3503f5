import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { isolateText } from '../../components/formatting/names';
import { SecurityBadge } from '../../components/SecurityBadge';
import type { Contact } from '../../features/contacts/contact-queries';
import type { VerificationFailure } from '../../features/verification/verification-state';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useContact } from '../contacts/use-contact';
import { LoadingStep } from './LoadingStep';
import { PhonePair } from './PhonePair';
import { VerificationStep } from './VerificationStep';

const FAILURE_TEXTS: Record<VerificationFailure, { title: string; description: string }> = {
  mismatch: {
    title: 'The keys don’t match.',
    description:
      'Nothing was verified. Check that you each chose the right contact. If it happens again, someone may be intercepting this chat: don’t use it for anything confidential.',
  },
  cancelled: {
    title: 'Their phone stopped.',
    description: 'Nothing was verified. Try again when you’re both ready.',
  },
  timeout: {
    title: 'That took too long.',
    description: 'Nothing was verified. Keep this screen open on both phones, and try again.',
  },
  notSaved: {
    title: 'Couldn’t save the result.',
    description: 'Nothing was verified on this phone. Free up some space, and try again.',
  },
};

export function VerifiedStep({ accountId }: { accountId: string }): ReactElement {
  const navigation = useMainNavigation();
  // A new query, so that the badge from before the verification never shows here.
  const contact = useContact(accountId);
  if (!contact) return <LoadingStep />;

  const name = isolateText(contact.displayName);
  const texts =
    contact.badgeState === 'keyChanged'
      ? {
          title: 'Another device uses their number.',
          description: `You verified this phone, but ${name} hasn’t confirmed every device. Ask them to check Settings → Devices.`,
        }
      : {
          title: `${name} is verified.`,
          description:
            'If their keys ever change, the badge turns red and Alcove asks before it sends.',
        };
  return (
    <VerificationStep
      {...texts}
      buttons={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <View style={styles.badge}>
        <SecurityBadge state={contact.badgeState} size="huge" />
      </View>
    </VerificationStep>
  );
}

interface FailedStepProps {
  contact: Contact;
  reason: VerificationFailure;
}

export function FailedStep({ contact, reason }: FailedStepProps): ReactElement {
  const navigation = useMainNavigation();
  const { verification } = useServices();
  return (
    <VerificationStep
      {...FAILURE_TEXTS[reason]}
      buttons={
        <>
          <Button variant="secondary" label="Close" onPress={() => navigation.goBack()} />
          <Button label="Try again" onPress={() => verification.startRun(contact.accountId)} />
        </>
      }
    >
      <PhonePair state={reason === 'mismatch' ? 'different' : 'interrupted'} />
    </VerificationStep>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
