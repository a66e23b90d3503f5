import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ContactRow } from '../../components/ContactRow';
import { Sheet } from '../../components/Sheet';
import type { Contact } from '../../features/contacts/contact-queries';
import { spacing } from '../../theme';

interface ConfirmCallSheetProps {
  contact: Contact;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmCallSheet({
  contact,
  onConfirm,
  onCancel,
}: ConfirmCallSheetProps): ReactElement {
  return (
    <Sheet title="Start a voice call?" onClose={onCancel}>
      <ContactRow contact={contact} style={styles.contact} />
      <View style={styles.buttons}>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
        <Button icon={Phone} label="Call" onPress={onConfirm} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  contact: { paddingHorizontal: 0, borderBottomWidth: 0 },
  buttons: { gap: spacing.sm },
});
