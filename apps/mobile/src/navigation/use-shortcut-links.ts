import { useCallback, useEffect } from 'react';
import { parseShortcutLink, type ShortcutRequest } from '../features/shortcuts/shortcut-link';
import { useAdapters, useLifecycle } from '../store/app-context';
import { useToast } from '../store/toast-context';
import { useMainNavigation } from './routes';

/** Opens the confirmation or the picker for each shortcut link. */
export function useShortcutNavigation(): void {
  const navigation = useMainNavigation();
  useShortcutLinks(
    useCallback((request) => navigation.navigate('ShortcutRequest', request), [navigation]),
  );
}

/** Discards the links that arrive while signed out, so that none runs after a later sign-in. */
export function useShortcutRefusal(): void {
  const showToast = useToast();
  useShortcutLinks(useCallback(() => showToast('Sign in to use shortcuts.'), [showToast]));
}

function useShortcutLinks(onRequest: (request: ShortcutRequest) => void): void {
  const { assistantShortcuts } = useAdapters();
  const { diagnostics } = useLifecycle();

  useEffect(() => {
    function consumeLink(): void {
      assistantShortcuts.consumeLink().then(
        (link) => {
          const request = link && parseShortcutLink(link);
          if (request) onRequest(request);
        },
        (error: unknown) => diagnostics.recordError('Reading a shortcut link', error),
      );
    }

    const unsubscribe = assistantShortcuts.onLinkAvailable(consumeLink);
    consumeLink();
    return unsubscribe;
  }, [assistantShortcuts, diagnostics, onRequest]);
}
