import type { ButtonAction } from '../../components/Button';
import { isPermissionGranted } from '../../platform/permissions';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useToast } from '../../store/toast-context';
import { useAsyncAction } from '../../store/use-async-action';
import { usePermissionStatus } from '../../store/use-permission-status';

const ACCESS_TEXTS = {
  denied: {
    title: 'Find people you know',
    message:
      'Alcove can check who in your address book has an account. It sends the numbers in scrambled form, without names, and the server doesn’t keep them.',
  },
  blocked: {
    title: 'Address book access is off',
    message:
      'Allow Contacts in your phone’s settings to find people you know, or add them by number.',
  },
  limited: {
    title: 'Some contacts aren’t shared',
    message: 'To find more people, share more contacts in your phone’s settings, then check again.',
  },
};
const QUOTA_MESSAGE = 'That’s all the checks for today. You can still add people by number.';

interface AccessPrompt {
  title: string;
  message: string;
  action: ButtonAction;
}

export interface AddressBookState {
  /** The explanation and the next step, while the user could grant more access. */
  accessPrompt: AccessPrompt | undefined;
  hasAccess: boolean;
  isMatching: boolean;
  matchContacts: () => void;
}

/** Undefined while the permission is being read. */
export function useAddressBook(): AddressBookState | undefined {
  const { contactMatching } = useServices();
  const showToast = useToast();
  const [status, requestPermission] = usePermissionStatus('contacts');
  const { permissions } = useAdapters();
  const [openSettings] = useAsyncAction(() => permissions.openSettings());
  const [matchContacts, isMatching] = useAsyncAction(async () => {
    if ((await contactMatching.matchContacts()) === 'quotaExceeded') showToast(QUOTA_MESSAGE);
  });
  const [requestAccess] = useAsyncAction(async () => {
    if (isPermissionGranted(await requestPermission())) matchContacts();
  });

  function getAccessPrompt(): AccessPrompt | undefined {
    switch (status) {
      case 'denied':
        return {
          ...ACCESS_TEXTS.denied,
          action: { label: 'Find my contacts', onPress: requestAccess },
        };
      case 'blocked':
      case 'limited':
        return {
          ...ACCESS_TEXTS[status],
          action: { label: 'Open Settings', onPress: openSettings },
        };
      default:
        return undefined;
    }
  }

  if (status === undefined) return undefined;
  const hasAccess = isPermissionGranted(status);
  return { accessPrompt: getAccessPrompt(), hasAccess, isMatching, matchContacts };
}
