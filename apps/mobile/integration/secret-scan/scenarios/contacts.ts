import { verifyInPerson } from '../../contacts/verification-steps';
import type { ScenarioContext } from '../scenario';

const SECRETS = {
  addressBookName: 'Confidential address-book name',
  unregisteredName: 'A client who does not use the app',
  unregisteredNumber: '+14155550177',
};

export async function runScenario({ harness, addSecret }: ScenarioContext): Promise<void> {
  for (const [name, value] of Object.entries(SECRETS)) addSecret(name, value);
  const [user, contact] = await harness.createContactPair();

  user.adapters.permissions.setStatus('contacts', 'granted');
  user.adapters.addressBook.entries = [
    { name: SECRETS.addressBookName, phoneNumbers: [contact.phoneE164] },
    { name: SECRETS.unregisteredName, phoneNumbers: [SECRETS.unregisteredNumber] },
  ];
  await user.services.contactMatching.matchContacts();
  await verifyInPerson(user, contact);
}
