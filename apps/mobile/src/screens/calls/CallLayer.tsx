import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { CallRequest } from '../../features/calls/call-actions';
import { hasUserJoined, isCallOngoing, type Call } from '../../features/calls/machine/call';
import { BrandLayout } from '../../navigation/BrandLayout';
import { useServices } from '../../store/account-context';
import { CallScreenOpenContext, StartCallContext } from '../../store/call-layer-context';
import { useIsPhoneLocked } from '../../store/use-is-phone-locked';
import { CallEndedScreen } from './CallEndedScreen';
import { CallRefusalDialog } from './CallRefusalDialog';
import { CallScreen } from './CallScreen';
import { IncomingCallScreen } from './IncomingCallScreen';
import { ReturnToCallBar } from './ReturnToCallBar';
import { useCallAction } from './use-call-action';

interface CallLayerProps {
  /** The navigator. A call is not one of its routes, because it must show over the lock screen. */
  children: ReactNode;
}

/** Shows the current call above every other screen, or a bar that returns to it. */
export function CallLayer({ children }: CallLayerProps): ReactElement {
  const { calls, notifications } = useServices();
  const call = useStore(calls.store, (state) => state.call);
  const insets = useSafeAreaInsets();
  const isLocked = useIsPhoneLocked();
  const [minimizedCallId, setMinimizedCallId] = useState<string | null>(null);
  const [runAction, refusedAction] = useCallAction();

  const needsAttention = !hasUserJoined(call) && call?.endReason !== 'hungUp';
  const isMinimized = call?.callId === minimizedCallId && !isLocked && !needsAttention;
  const isCallScreenOpen = (isCallOngoing(call) || call?.phase === 'ended') && !isMinimized;

  useEffect(() => {
    if (isCallScreenOpen) Keyboard.dismiss();
  }, [isCallScreenOpen]);

  function startCall(request: CallRequest): void {
    setMinimizedCallId(null);
    runAction(() => calls.startCall(request));
  }

  function renderScreen(call: Call): ReactElement {
    const { callId, conversationId, endReason } = call;
    if (endReason) return <CallEndedScreen call={call} endReason={endReason} />;
    if (call.phase === 'ringing') {
      return (
        <BrandLayout>
          <IncomingCallScreen
            call={call}
            onAccept={() => runAction(() => calls.acceptCall(callId))}
          />
        </BrandLayout>
      );
    }
    return (
      <CallScreen
        call={call}
        onStartCamera={() => runAction(calls.startCamera)}
        onMinimize={() => setMinimizedCallId(callId)}
        onOpenChat={() => {
          setMinimizedCallId(callId);
          notifications.requestConversation(conversationId);
        }}
      />
    );
  }

  return (
    <StartCallContext value={startCall}>
      <View collapsable={false} aria-hidden={isCallScreenOpen} style={styles.navigator}>
        {isMinimized && <ReturnToCallBar call={call} onPress={() => setMinimizedCallId(null)} />}
        <SafeAreaInsetsContext value={isMinimized ? { ...insets, top: 0 } : insets}>
          <CallScreenOpenContext value={isCallScreenOpen}>{children}</CallScreenOpenContext>
        </SafeAreaInsetsContext>
      </View>
      {call && isCallScreenOpen && (
        <View style={StyleSheet.absoluteFill}>
          <BottomSheetModalProvider>{renderScreen(call)}</BottomSheetModalProvider>
        </View>
      )}
      {refusedAction && <CallRefusalDialog {...refusedAction} />}
    </StartCallContext>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
