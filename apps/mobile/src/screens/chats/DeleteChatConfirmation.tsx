import type { ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { useServices } from '../../store/account-context';
import { useToast } from '../../store/toast-context';
import { useAsyncAction } from '../../store/use-async-action';

interface DeleteChatConfirmationProps {
  conversationId: string;
  onClose: () => void;
}

export function DeleteChatConfirmation({
  conversationId,
  onClose,
}: DeleteChatConfirmationProps): ReactElement {
  const { conversations, voiceRecorder } = useServices();
  const showToast = useToast();
  const [deleteChat] = useAsyncAction(async () => {
    onClose();
    await voiceRecorder.discardRecording(conversationId);
    await conversations.deleteConversation(conversationId);
    showToast('Chat deleted');
  });

  return (
    <Confirmation
      isVisible
      isDestructive
      title="Delete this chat?"
      message="Its messages and files are deleted from this phone. Other people keep their copies."
      confirmLabel="Delete from this phone"
      onConfirm={deleteChat}
      onCancel={onClose}
    />
  );
}
