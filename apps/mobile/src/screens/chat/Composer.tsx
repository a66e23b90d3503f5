import { MAX_TEXT_LENGTH } from '@alcove/protocol';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../components/formatting/quantities';
import { IconButton } from '../../components/IconButton';
import { TextInput } from '../../components/TextInput';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { createStylesHook, sizes, spacing } from '../../theme';
import { RecordButton } from '../attachments/RecordButton';
import { RecordingControls } from '../attachments/RecordingControls';
import { AttachButton } from './AttachButton';
import { useDraft } from './use-draft';

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const { messaging, voiceRecorder } = useServices();
  const recording = useStore(voiceRecorder.store, (recordings) => recordings[conversation.id]);
  const [draft, setDraft] = useDraft(conversation);
  const text = draft.trim();
  const excessLength = text.length - MAX_TEXT_LENGTH;

  const [sendText] = useAsyncAction(async () => {
    // Cleared before the write, so that typing can continue while it commits.
    setDraft('');
    try {
      await messaging.sendText(conversation.id, text);
    } catch (error) {
      setDraft((laterText) => text + laterText);
      throw error;
    }
  });

  if (recording) {
    return (
      <View style={styles.composer}>
        <RecordingControls conversationId={conversation.id} recording={recording} />
      </View>
    );
  }
  return (
    <>
      {excessLength > 0 && (
        <Banner
          tone="danger"
          message={`This message is ${formatCount(excessLength, 'character')} too long.`}
        />
      )}
      <View style={styles.composer}>
        <AttachButton conversation={conversation} />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        {draft === '' ? (
          <RecordButton conversationId={conversation.id} />
        ) : (
          <IconButton
            icon={SendHorizontal}
            label="Send"
            color="accentText"
            isDisabled={text === '' || excessLength > 0}
            onPress={sendText}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  input: {
    flex: 1,
    maxHeight: sizes.composerMaxHeight,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
