import { useMemo } from 'react';
import type { Contact } from '../../features/contacts/contact-queries';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';

export function useContact(accountId: string): Contact | undefined {
  const { contacts } = useServices();
  return useLiveQuery(useMemo(() => contacts.watchContact(accountId), [accountId, contacts]));
}
