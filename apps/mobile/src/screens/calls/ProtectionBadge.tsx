import { useState, type ReactElement } from 'react';
import { SecurityBadge } from '../../components/SecurityBadge';
import { useAnnouncement } from '../../components/use-announcement';
import { useHasLargeText } from '../../theme';
import { CallPanel } from './CallPanel';
import { ExplanationSheet } from './ExplanationSheet';

const TITLE = 'Protected call';

const SECTIONS = [
  {
    heading: 'Identity confirmed',
    text: 'Every phone you’re connected to proved that it holds a key you verified in person.',
  },
  {
    heading: 'Double post-quantum protection',
    text: 'One post-quantum exchange made keys for this call alone, and a second checked who is on it. Both are designed to resist future quantum computers.',
  },
  {
    heading: 'Your chat too',
    text: 'Messages between the phones in this call are also protected by its key, until you hang up.',
  },
  {
    heading: 'Details',
    text: 'X25519 and ML-KEM-1024 agree the keys. AES-256-GCM encrypts every audio and video frame.',
  },
];

/** The top-level badge. Render it only while the call is protected: its sheet goes with it. */
export function ProtectionBadge(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  useAnnouncement(TITLE);
  return (
    <>
      <CallPanel
        symbol={<SecurityBadge state="verified" size="large" />}
        color="verified"
        title={TITLE}
        // In large text the summary would push the contact's name off the screen.
        message={hasLargeText ? 'Tap for details' : 'Identity and double post-quantum confirmed'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExplanationSheet title={TITLE} sections={SECTIONS} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
