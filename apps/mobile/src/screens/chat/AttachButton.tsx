import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SheetAction } from '../../components/SheetAction';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { ShareLocationSheet } from '../location/ShareLocationSheet';

/** The composer's button for everything that is not typed or spoken. */
export function AttachButton({ conversation }: { conversation: Conversation }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'location' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton icon={Plus} label="Attach" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title="Attach" onClose={closeSheet}>
          <SheetAction icon={MapPin} label="Location" onPress={() => setOpenSheet('location')} />
        </Sheet>
      )}
      {openSheet === 'location' && (
        <ShareLocationSheet conversation={conversation} onClose={closeSheet} />
      )}
    </>
  );
}
