import type { PayloadHandler } from '../delivery/incoming-payload';
import type { IncomingHandlers } from '../delivery/process-envelopes';
import { isAccountBlocked } from '../features/contacts/contact-queries';
import type { CoreServices } from './core-services';
import type { FeatureServices } from './feature-services';

export function createIncomingHandlers(services: CoreServices & FeatureServices): IncomingHandlers {
  const handlePayload: PayloadHandler = (transaction, payload, context) => {
    switch (payload.kind) {
      case 'chatMessage':
      case 'sentCopy':
        return services.messaging.handleMessage(transaction, payload, context);
      case 'receipt':
        return services.messaging.handleReceipt(transaction, payload, context);
      case 'groupLeave':
        return services.conversations.handleGroupLeave(transaction, payload, context);
      case 'liveLocationUpdate':
        return services.location.handleUpdate(transaction, payload, context);
      case 'liveLocationStop':
        return services.location.handleStop(transaction, payload, context);
      case 'callInvitation':
      case 'missedCall':
      case 'callMembership':
      case 'callLink':
        return services.calls.handlePayload(transaction, payload, context);
      case 'sasReady':
      case 'sasCommitment':
      case 'sasInput':
      case 'sasConfirmation':
      case 'sasAbort':
        return services.verification.handlePayload(transaction, payload, context);
      case 'profile':
        return services.contacts.handleProfile(transaction, payload, context);
      case 'sessionReset':
        return services.profile.handleSessionReset(transaction, payload, context);
      case 'resendRequest':
        return services.outbox.handleResendRequest(transaction, context.sender, payload.nonce);
    }
  };

  return {
    isAccountBlocked,
    handlePayload,
    handleUndecryptableMessage: (transaction, sender) =>
      services.conversations.addNotice(transaction, sender.accountId, 'undecryptable'),
  };
}
