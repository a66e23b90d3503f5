import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Message } from '../../database/schema/messages';
import { useServices } from '../../store/account-context';
import { useLifecycle } from '../../store/app-context';
import { useIsCallScreenOpen } from '../../store/call-layer-context';
import { useIsAppActive } from '../../store/use-is-app-active';

/** Marks the conversation read while its screen is focused and the app is active. */
export function useReadMarker(conversationId: string, messages: Message[] | undefined): void {
  const { messaging } = useServices();
  const { diagnostics } = useLifecycle();
  const isCallScreenOpen = useIsCallScreenOpen();
  const isFocused = useIsFocused() && !isCallScreenOpen;
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive || !messages?.some((message) => message.isUnread)) return;
    messaging
      .markConversationRead(conversationId)
      .catch((error: unknown) => diagnostics.recordError('chat.markRead', error));
  }, [conversationId, diagnostics, isAppActive, isFocused, messages, messaging]);
}
