import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Header } from '../../components/Header';
import { Spinner } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import type { Contact } from '../../features/contacts/contact-queries';
import type { MainScreenProps } from '../../navigation/routes';
import { useStartCall } from '../../store/call-layer-context';
import { spacing } from '../../theme';
import { BlockedContactCard, KeyChangeCard } from '../chat/ContactCards';
import { useDeviceListRefresh } from '../devices/use-device-list-refresh';
import { StatusBanners } from '../status/StatusBanners';
import { ContactKeySections } from './ContactKeySections';
import { ContactOptions } from './ContactOptions';
import { ContactSummary } from './ContactSummary';
import { useContact } from './use-contact';
import { useOpenChat } from './use-open-chat';

export function ContactDetailsScreen({ route }: MainScreenProps<'ContactDetails'>): ReactElement {
  const { accountId } = route.params;
  const contact = useContact(accountId);
  useDeviceListRefresh(accountId);
  return (
    <Screen
      header={
        <>
          <Header title="Contact" />
          <StatusBanners />
        </>
      }
    >
      {contact ? <ContactDetails contact={contact} /> : <Spinner />}
    </Screen>
  );
}

function ContactDetails({ contact }: { contact: Contact }): ReactElement {
  return (
    <>
      <View style={styles.introduction}>
        <ContactSummary contact={contact} />
        {contact.isBlocked ? (
          <BlockedContactCard contact={contact} />
        ) : (
          <>
            <ContactButtons accountId={contact.accountId} />
            {contact.unacceptedFingerprints.length > 0 && <KeyChangeCard contact={contact} />}
          </>
        )}
      </View>
      <ContactKeySections contact={contact} />
      <ContactOptions contact={contact} />
    </>
  );
}

function ContactButtons({ accountId }: { accountId: string }): ReactElement {
  const openChat = useOpenChat();
  const startCall = useStartCall();
  const accountIds = [accountId];
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Phone}
        label="Call"
        onPress={() => startCall({ accountIds, type: 'voice' })}
      />
      <Button
        variant="secondary"
        icon={Video}
        label="Video"
        onPress={() => startCall({ accountIds, type: 'video' })}
      />
      <Button
        variant="secondary"
        icon={MessageSquare}
        label="Chat"
        onPress={() => openChat(accountId)}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
});
