import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { HourCycleProvider } from './components/HourCycleProvider';
import { PrivacyOverlay } from './components/PrivacyOverlay';
import { ToastProvider } from './components/ToastProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { AppContext, type AppDependencies } from './store/app-context';
import { ThemeContext } from './theme';

export function App({ lifecycle, adapters }: AppDependencies): ReactElement {
  const dependencies = useMemo(() => ({ lifecycle, adapters }), [lifecycle, adapters]);
  const { theme } = useStore(lifecycle.settings.store);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={dependencies}>
            <ThemeContext value={theme === 'system' ? systemTheme : theme}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => lifecycle.diagnostics.recordError('app.renderScreen', error)}
              >
                <ToastProvider>
                  <HourCycleProvider>
                    <RootNavigator />
                  </HourCycleProvider>
                </ToastProvider>
              </ErrorBoundary>
              <PrivacyOverlay />
            </ThemeContext>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
