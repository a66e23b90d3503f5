import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SheetAction } from '../../components/SheetAction';
import type { Conversation } from '../../features/messaging/conversation-queries';
import type { FileSource } from '../../platform/attachments';
import { useServices } from '../../store/account-context';
import { SendFileSheet } from '../attachments/SendFileSheet';
import { useFileDraft } from '../attachments/use-file-draft';
import { ShareLocationSheet } from '../location/ShareLocationSheet';

/** The composer's button for everything that is not typed or spoken. */
export function AttachButton({ conversation }: { conversation: Conversation }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'location' | null>(null);
  const [fileSource, setFileSource] = useState<FileSource>('documents');
  const closeSheet = (): void => setOpenSheet(null);
  const fileDraft = useFileDraft(useServices().attachments.prepareFile);

  function pickFile(source: FileSource): void {
    closeSheet();
    setFileSource(source);
    fileDraft.pickFile(source);
  }

  return (
    <>
      <IconButton icon={Plus} label="Attach" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title="Attach" onClose={closeSheet}>
          <SheetAction icon={ImageIcon} label="Photo" onPress={() => pickFile('photos')} />
          <SheetAction icon={FileText} label="File" onPress={() => pickFile('documents')} />
          <SheetAction icon={MapPin} label="Location" onPress={() => setOpenSheet('location')} />
        </Sheet>
      )}
      {fileDraft.state && (
        <SendFileSheet
          conversation={conversation}
          state={fileDraft.state}
          onChooseAnother={() => fileDraft.pickFile(fileSource)}
          onClose={fileDraft.discardDraft}
        />
      )}
      {openSheet === 'location' && (
        <ShareLocationSheet conversation={conversation} onClose={closeSheet} />
      )}
    </>
  );
}
