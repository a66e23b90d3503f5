import type { WipeLocation } from '../../keys/wipe-steps';

interface WipeItem {
  title: string;
  detail: string;
}

export interface WipeResult extends WipeItem {
  isErased: boolean;
}

const PRIVATE_KEYS = { title: 'Private keys', detail: 'No longer in the keystore' };
const MESSAGES = { title: 'Messages and conversation keys', detail: 'Database deleted' };
const VOICE_PROFILES = { title: 'Voice profiles', detail: 'Deleted with the database' };
const FILES = { title: 'Files and voice notes', detail: 'No files left' };
const SYSTEM_ITEMS = { title: 'Notifications and shortcuts', detail: 'None left on this phone' };
const SETTINGS = { title: 'Settings', detail: 'Back to their defaults' };

// A `Record`, so that a new wipe location cannot be left off the screen.
const ITEMS_BY_LOCATION: Record<WipeLocation, WipeItem[]> = {
  keystoreEntry: [PRIVATE_KEYS],
  installationSecret: [PRIVATE_KEYS],
  database: [MESSAGES, VOICE_PROFILES],
  files: [FILES],
  notifications: [SYSTEM_ITEMS],
  shortcuts: [SYSTEM_ITEMS],
  settings: [SETTINGS],
};

export function listWipeResults(remainingLocations: readonly WipeLocation[]): WipeResult[] {
  const items = new Set(Object.values(ITEMS_BY_LOCATION).flat());
  const remainingItems = remainingLocations.flatMap((location) => ITEMS_BY_LOCATION[location]);
  return Array.from(items, (item) =>
    remainingItems.includes(item)
      ? { title: item.title, detail: 'Couldn’t be fully removed', isErased: false }
      : { ...item, isErased: true },
  );
}
