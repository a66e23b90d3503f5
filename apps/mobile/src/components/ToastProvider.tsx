import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../store/app-context';
import { ToastContext } from '../store/toast-context';
import { createStylesHook, sizes, spacing } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4_000;

/** Shows one short message at a time below the header, where no keyboard covers it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clock } = useAdapters();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useAnnouncement(toast?.message);
  useEffect(
    () => (toast ? clock.startTimer(TOAST_DURATION_MS, () => setToast(null)) : undefined),
    [clock, toast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="alert" style={[styles.toast, { marginTop: insets.top }]}>
          <Text variant="labelLarge" color="background">
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    top: sizes.header,
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
}));
