import { useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { isolateText } from '../../components/formatting/names';
import type { CallRefusal } from '../../features/calls/call-refusal';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useIsPhoneLocked } from '../../store/use-is-phone-locked';
import type { RefusedAction } from './use-call-action';

interface RefusalText {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  hasCancelButton?: boolean;
}

// Accepting a key change also releases queued messages, so a locked phone must not offer it.
const LOCKED_KEY_CHANGE_TEXT: RefusalText = {
  title: 'Security key changed',
  message: 'Unlock your phone to decide whether to take this call.',
  confirmLabel: 'Try again',
};

/** Says why a call was refused, and offers the step that resolves it. */
export function CallRefusalDialog({ refusal, onRetry, onClose }: RefusedAction): ReactElement {
  const { permissions } = useAdapters();
  const { calls, connection, contacts } = useServices();
  const isLocked = useIsPhoneLocked();
  const [error, setError] = useState<string | null>(null);

  async function resolveRefusal(): Promise<void> {
    switch (refusal.reason) {
      case 'permissionDenied':
        onClose();
        return permissions.openSettings();
      case 'offline':
        connection.openConnection();
        break;
      case 'inAnotherCall':
        calls.leaveCall();
        break;
      case 'blocked':
        await contacts.setBlocked(refusal.contact.accountId, false);
        break;
      case 'keyChanged':
        await contacts.acceptKeyChange(
          refusal.contact.accountId,
          refusal.contact.unacceptedFingerprints,
        );
        break;
      case 'unreachable':
      case 'leftGroup':
        onClose();
        return;
    }
    onRetry();
  }
  const [confirm, isPending] = useAsyncAction(resolveRefusal, setError);

  if (isLocked && refusal.reason === 'keyChanged') {
    return (
      <Confirmation isVisible {...LOCKED_KEY_CHANGE_TEXT} onConfirm={onRetry} onCancel={onClose} />
    );
  }
  return (
    <Confirmation
      isVisible
      {...describeRefusal(refusal)}
      isPending={isPending}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

function describeRefusal(refusal: CallRefusal): RefusalText {
  const name = 'contact' in refusal ? isolateText(refusal.contact.displayName) : '';
  switch (refusal.reason) {
    case 'permissionDenied':
      return {
        title: `Allow the ${refusal.permission}`,
        message: `Alcove needs the ${refusal.permission} for this call. You can allow it in your phone’s settings.`,
        confirmLabel: 'Open Settings',
      };
    case 'offline':
      return {
        title: 'No connection',
        message: 'Calls need the internet. Check your network and try again.',
        confirmLabel: 'Try again',
      };
    case 'inAnotherCall':
      return {
        title: 'You’re in another call',
        message: 'End it to start this one.',
        confirmLabel: 'End and call',
        isDestructive: true,
      };
    case 'blocked':
      return {
        title: `You blocked ${name}`,
        message: 'If you unblock them, their messages and calls reach this phone again.',
        confirmLabel: 'Unblock and call',
      };
    case 'keyChanged':
      return {
        title: `${name}’s security key changed`,
        message:
          'They may have a new phone, or someone else may be using this number. If you continue, this call and any waiting messages go to the new key.',
        confirmLabel: 'Continue anyway',
        isDestructive: true,
      };
    case 'unreachable':
      return {
        title: `${name} can’t be reached`,
        message: 'They aren’t signed in to Alcove on any phone.',
        confirmLabel: 'OK',
        hasCancelButton: false,
      };
    case 'leftGroup':
      return {
        title: 'You left this group',
        message: 'To make a group call, choose a different set of people.',
        confirmLabel: 'OK',
        hasCancelButton: false,
      };
  }
}
