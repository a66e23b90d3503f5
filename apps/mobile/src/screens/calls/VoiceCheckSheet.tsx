import type { ReactElement } from 'react';
import type { Contact } from '../../features/contacts/contact-queries';
import type { VoiceStatus } from '../../features/voice-verification/voice-check';
import { ExplanationSheet } from './ExplanationSheet';
import { explainVoiceStatus, VOICE_STATE_LABELS } from './voice-check-text';

const SECTIONS = [
  {
    heading: 'How it works',
    text: 'This phone learns a voice from about 20 seconds of speech, and then compares what it hears with that, in this call and later ones.',
  },
  {
    heading: 'A hint, not proof',
    text: 'A cold, a bad line or a cloned voice can mislead it. It never changes the security badge. To be sure, verify in person.',
  },
  {
    heading: 'It stays on this phone',
    text: 'No audio is stored. You can reset a voice in the contact’s details, and signing out deletes them all.',
  },
];

interface VoiceCheckSheetProps {
  contact: Contact;
  status: VoiceStatus;
  onClose: () => void;
}

export function VoiceCheckSheet({ contact, status, onClose }: VoiceCheckSheetProps): ReactElement {
  const result = {
    heading: `Now: ${VOICE_STATE_LABELS[status.state]}`,
    text: explainVoiceStatus(status, contact),
  };
  return (
    <ExplanationSheet title="Voice check" sections={[result, ...SECTIONS]} onClose={onClose} />
  );
}
