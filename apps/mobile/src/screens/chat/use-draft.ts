import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useAdapters, useLifecycle } from '../../store/app-context';

const SAVE_DELAY_MS = 500;

/** The composer's text. It is saved after a pause in typing, on leaving the app, and on unmount. */
export function useDraft(conversation: Conversation): [string, Dispatch<SetStateAction<string>>] {
  const { conversations } = useServices();
  const { diagnostics } = useLifecycle();
  const { appState, clock } = useAdapters();
  const [text, setText] = useState(conversation.draft);

  const saveDraft = useEffectEvent(() => {
    const draft = text.trim() === '' ? '' : text;
    if (draft === conversation.draft) return;
    conversations
      .saveDraft(conversation.id, draft)
      .catch((error: unknown) => diagnostics.recordError('chat.saveDraft', error));
  });

  useEffect(() => clock.startTimer(SAVE_DELAY_MS, () => saveDraft()), [clock, text]);
  useEffect(() => appState.onStatusChange(() => saveDraft()), [appState]);
  useEffect(() => () => saveDraft(), []);

  return [text, setText];
}
