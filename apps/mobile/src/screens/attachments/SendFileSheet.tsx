import type { FileContent } from '@alcove/protocol';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { isolateText } from '../../components/formatting/names';
import { ProgressBar } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Draft } from '../../features/attachments/file-drafts';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { createStylesHook, sizes, spacing } from '../../theme';
import { FileSummary } from './FileSummary';
import { isInlinePhoto, Photo } from './Photo';
import type { FileDraftState } from './use-file-draft';

const PREVIEW_ASPECT_RATIO = 3 / 2;

interface SendFileSheetProps {
  conversation: Conversation;
  state: FileDraftState;
  onChooseAnother: () => void;
  onClose: () => void;
}

/** Shows what was picked and who will receive it. Nothing leaves the phone before Send. */
export function SendFileSheet({
  conversation,
  state,
  onChooseAnother,
  onClose,
}: SendFileSheetProps): ReactElement {
  const styles = useStyles();
  const { attachments } = useServices();
  const [sendDraft, isSending] = useAsyncAction(async () => {
    if (state.status === 'ready') await attachments.sendDraft(conversation.id, state.draft);
    onClose();
  });

  if (state.status === 'failed') {
    return (
      <Sheet title="Can’t send this file" onClose={onClose}>
        <FieldMessage error={state.message} />
        <View style={styles.buttons}>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button label="Choose another" onPress={onChooseAnother} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={`Send to ${isolateText(conversation.title)}`} onClose={onClose}>
      <View style={styles.box}>
        {state.status === 'ready' ? (
          <DraftPreview {...state.draft} />
        ) : (
          <>
            <Text variant="labelLarge">Encrypting…</Text>
            <ProgressBar label="Encrypting" fraction={state.fraction} />
          </>
        )}
      </View>
      <View style={styles.buttons}>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button
          label="Send"
          isDisabled={state.status !== 'ready'}
          isLoading={isSending}
          onPress={sendDraft}
        />
      </View>
    </Sheet>
  );
}

function DraftPreview(draft: Draft<FileContent>): ReactElement {
  if (draft.content.photo) return <PhotoPreview {...draft} />;
  return (
    <>
      <FileSummary content={draft.content} />
      {draft.isPositionErased && (
        <Text variant="bodySmall" color="textSecondary">
          Its location tag was removed. Your original is unchanged.
        </Text>
      )}
    </>
  );
}

function PhotoPreview({ blobId, content }: Draft<FileContent>): ReactElement {
  const styles = useStyles();
  return (
    <>
      {isInlinePhoto(content) ? (
        <View style={styles.photo}>
          <Photo blobId={blobId} resizeMode="contain" />
        </View>
      ) : (
        <FileSummary content={content} icon={ImageIcon} />
      )}
      <Text variant="bodySmall" color="textSecondary">
        Location and camera details were removed.
      </Text>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: sizes.listRow,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  photo: { aspectRatio: PREVIEW_ASPECT_RATIO, backgroundColor: colors.surface },
  buttons: { gap: spacing.sm },
}));
