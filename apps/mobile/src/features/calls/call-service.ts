import type { CallPayload } from '@alcove/protocol';
import type { LiveQuery } from '../../database/database';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import { waitForTransmission } from '../../delivery/wait-for-transmission';
import { recordFailure } from '../../diagnostics/record-failure';
import type { CallAction } from '../../platform/notifications';
import type { NotificationService } from '../notifications/notification-service';
import { createCallActions, type ActionDependencies, type CallActions } from './call-actions';
import { createCallControls, type CallControls } from './call-controls';
import { createCallDispatcher, type DispatcherDependencies } from './call-dispatcher';
import { createCallPayloadHandler } from './call-payload-handler';
import { listCallHistory, type CallHistoryEntry } from './call-records';
import { createCallStore, type CallStore } from './call-store';
import { startFirstCallWatcher } from './first-call';
import { isCallOngoing } from './machine/call';
import { createMediaController, type MediaDependencies } from './media/media-controller';
import { startMemberWatcher } from './member-watcher';
import { startRinger, type RingerDependencies } from './ringer';
import { startVoiceChecks, type VoiceCheckDependencies } from './voice-checks';

export interface CallService extends CallActions, CallControls {
  store: CallStore;
  /** The latest `entryCount` calls, newest first. */
  watchHistory: (entryCount: number) => LiveQuery<CallHistoryEntry[]>;
  handlePayload: PayloadHandler<CallPayload['kind']>;
  /** Ends the call, and tells the other participants if the relay can be reached. */
  dispose: () => Promise<void>;
}

type PartDependencies = ActionDependencies &
  DispatcherDependencies &
  MediaDependencies &
  RingerDependencies &
  VoiceCheckDependencies;

interface Dependencies extends Omit<PartDependencies, 'dispatcher' | 'local' | 'store'> {
  notifications: Pick<NotificationService, 'dismissIncomingCall' | 'onCallAction'>;
}

export function createCallService(dependencies: Dependencies): CallService {
  const { database, diagnostics, localDevice, lockScreen, notifications } = dependencies;
  const local = { accountId: localDevice.accountId, deviceId: localDevice.identity.deviceId };
  const store = createCallStore();
  const dispatcher = createCallDispatcher({ ...dependencies, store });
  const context = { ...dependencies, dispatcher, local, store };
  const actions = createCallActions(context);
  const subscriptions = [
    store.subscribe(({ call }) => isCallOngoing(call), lockScreen.setShowWhenLocked),
    startRinger(context),
    startMemberWatcher(context),
    startFirstCallWatcher(context),
    startVoiceChecks(context),
    notifications.onCallAction(handleNotificationAction),
  ];
  const media = createMediaController(context);

  function handleNotificationAction({ kind, callId }: CallAction): void {
    const { call } = store.getState();
    if (call?.callId !== callId || call.phase !== 'ringing') return;
    if (kind === 'declineCall') actions.leaveCall();
    // After a refusal the app is open at the ringing call, whose Accept button explains it.
    else void recordFailure(diagnostics, 'call.acceptInvitation', actions.acceptCall(callId));
  }

  return {
    ...actions,
    ...createCallControls(context),
    store,
    watchHistory: (entryCount) =>
      database.watchQuery((reader) => listCallHistory(reader, local.accountId, entryCount)),
    handlePayload: createCallPayloadHandler({ ...context, media }),
    async dispose() {
      const commit = dispatcher.commitEvent({ kind: 'userLeft' });
      dispatcher.dispose();
      for (const unsubscribe of subscriptions) unsubscribe();
      const [payloadIds] = await Promise.all([commit, media.dispose()]);
      await waitForTransmission(dependencies, payloadIds);
    },
  };
}
