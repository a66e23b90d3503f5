import { isolateText } from '../../components/formatting/names';
import type { Contact } from '../../features/contacts/contact-queries';
import type { VoiceStatus } from '../../features/voice-verification/voice-check';

export const VOICE_STATE_LABELS: Record<VoiceStatus['state'], string> = {
  learning: 'learning',
  listening: 'listening',
  match: 'match',
  noMatch: 'no match',
};

export function explainVoiceStatus({ state }: VoiceStatus, contact: Contact): string {
  const name = isolateText(contact.displayName);
  switch (state) {
    case 'learning':
      return contact.badgeState === 'keyChanged'
        ? `Paused, because ${name}’s security key changed.`
        : `This phone learns ${name}’s voice as they speak.`;
    case 'listening':
      return `Waiting to hear a little more from ${name}.`;
    case 'match':
      return `Sounds like ${name}. Checked on this phone only.`;
    case 'noMatch':
      return `Doesn’t sound like ${name}. Ask something only they would know.`;
  }
}
