import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../store/account-context';
import { useIsCallScreenOpen } from '../store/call-layer-context';
import { useMainNavigation, type MainParamList } from './routes';

/** Opens the chat of a pressed notification, and reports which chat is on the screen. */
export function useNotificationNavigation(): void {
  const navigation = useMainNavigation();
  const { notifications } = useServices();
  const isCallScreenOpen = useIsCallScreenOpen();
  const { requestedConversationId } = useStore(notifications.store);
  const visibleConversationId = useNavigationState(({ routes, index }) => {
    const route = routes[index];
    return route?.name === 'Chat' ? (route.params as MainParamList['Chat']).conversationId : null;
  });

  useEffect(() => {
    if (requestedConversationId === null) return;
    notifications.clearRequestedConversation();
    if (requestedConversationId !== visibleConversationId) {
      navigation.push('Chat', { conversationId: requestedConversationId });
    }
  }, [navigation, notifications, requestedConversationId, visibleConversationId]);

  useEffect(() => {
    notifications.setVisibleConversation(isCallScreenOpen ? null : visibleConversationId);
    return () => notifications.setVisibleConversation(null);
  }, [isCallScreenOpen, notifications, visibleConversationId]);
}
