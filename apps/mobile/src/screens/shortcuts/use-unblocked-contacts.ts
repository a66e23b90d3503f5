import { useMemo } from 'react';
import type { Contact } from '../../features/contacts/contact-queries';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';

export function useUnblockedContacts(): Contact[] | undefined {
  const { contacts } = useServices();
  const savedContacts = useLiveQuery(useMemo(() => contacts.watchContacts(), [contacts]));
  return useMemo(() => savedContacts?.filter(({ isBlocked }) => !isBlocked), [savedContacts]);
}
