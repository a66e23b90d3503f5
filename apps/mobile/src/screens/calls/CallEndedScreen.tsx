import { difference } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/use-announcement';
import { useBackHandler } from '../../components/use-back-handler';
import type { CallEndReason } from '../../database/schema/calls';
import { listOtherMemberIds, type Call } from '../../features/calls/machine/call';
import { useServices } from '../../store/account-context';
import { useStartCall } from '../../store/call-layer-context';
import { useIsPhoneLocked } from '../../store/use-is-phone-locked';
import { spacing } from '../../theme';
import { CALL_TYPE_LABELS, END_REASON_TEXTS } from './call-text';
import { CallHeader } from './CallHeader';
import { CallIdentity } from './CallIdentity';

interface CallEndedScreenProps {
  call: Call;
  endReason: CallEndReason;
}

export function CallEndedScreen({ call, endReason }: CallEndedScreenProps): ReactElement {
  const { calls } = useServices();
  const members = useStore(calls.store, (state) => state.members);
  const startCall = useStartCall();
  const isLocked = useIsPhoneLocked();
  const { title, advice } = END_REASON_TEXTS[endReason];
  const canCallAgain =
    advice !== undefined && endReason !== 'full' && members.length > 0 && !isLocked;
  useAnnouncement(title);
  useBackHandler(calls.leaveCall);

  function repeatCall(): void {
    const accountIds = members.map(({ accountId }) => accountId);
    const formerMemberIds = difference(listOtherMemberIds(call), accountIds);
    startCall({ accountIds, formerMemberIds, type: call.type });
  }

  return (
    <Screen
      margin="wide"
      contentStyle={styles.content}
      header={<CallHeader status={advice ? CALL_TYPE_LABELS[call.type] : title} />}
      footer={
        <>
          {canCallAgain && <Button variant="secondary" label="Call again" onPress={repeatCall} />}
          <Button label="Close" onPress={calls.leaveCall} />
        </>
      }
    >
      {advice && (
        <NoticeCard
          tone={endReason === 'encryptionFailed' ? 'danger' : 'accent'}
          title={title}
          message={advice}
        />
      )}
      <CallIdentity contacts={members} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
