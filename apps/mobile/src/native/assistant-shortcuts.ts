import type { AssistantShortcuts } from '../platform/assistant-shortcuts';
import type { Spec } from './specs/NativeAssistantShortcuts';

export function createAssistantShortcuts(nativeModule: Spec): AssistantShortcuts {
  return {
    setContacts: (contacts) => nativeModule.setContacts(contacts),
    hasContacts: () => nativeModule.hasContacts(),
    consumeLink: () => nativeModule.consumeLink(),
    onLinkAvailable(listener) {
      const subscription = nativeModule.onLinkAvailable(listener);
      return () => subscription.remove();
    },
  };
}
