import { isEqual } from 'es-toolkit/predicate';
import { useMainNavigation } from '../../navigation/routes';

/** Returns to the chat if it is the previous screen, and opens it otherwise. */
export function useOpenChat(): (conversationId: string) => void {
  const navigation = useMainNavigation();
  return (conversationId) => {
    const { routes, index } = navigation.getState();
    const previousRoute = routes[index - 1];
    if (previousRoute?.name === 'Chat' && isEqual(previousRoute.params, { conversationId })) {
      navigation.goBack();
    } else {
      navigation.navigate('Chat', { conversationId });
    }
  };
}
