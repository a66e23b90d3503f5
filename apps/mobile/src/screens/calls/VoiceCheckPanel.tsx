import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import type { Contact } from '../../features/contacts/contact-queries';
import { CallPanel } from './CallPanel';
import { useVoiceStatus } from './use-voice-status';
import { explainVoiceStatus, VOICE_STATE_LABELS } from './voice-check-text';
import { VoiceCheckSheet } from './VoiceCheckSheet';

export function VoiceCheckPanel({ contact }: { contact: Contact }): ReactElement | null {
  const status = useVoiceStatus(contact.accountId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!status) return null;

  const color = status.state === 'noMatch' ? 'danger' : undefined;
  return (
    <>
      <CallPanel
        symbol={<Icon icon={AudioLines} size="large" color={color ?? 'accentText'} />}
        color={color}
        title={`Voice check: ${VOICE_STATE_LABELS[status.state]}`}
        message={
          <>
            {explainVoiceStatus(status, contact)}{' '}
            <Text variant="labelMedium" color="accentText">
              How&nbsp;it&nbsp;works
            </Text>
          </>
        }
        onPress={() => setIsSheetOpen(true)}
      >
        {status.state === 'learning' && (
          <ProgressBar label="Learning their voice" fraction={status.progress} />
        )}
      </CallPanel>
      {isSheetOpen && (
        <VoiceCheckSheet contact={contact} status={status} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
