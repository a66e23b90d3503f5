import { deliverText, waitForStatus } from '../../harness/chat';
import type { ScenarioContext } from '../scenario';

const SECRETS = {
  displayName: 'Confidential sender name',
  question: 'Is the settlement signed?',
  reply: 'Yes, it was signed at noon.',
  draft: 'A draft that is never sent',
  contactName: 'Confidential contact name',
  undeliveredText: 'This text waits on the relay',
};

export async function runScenario({
  harness,
  sender,
  recipient,
  addSecret,
}: ScenarioContext): Promise<void> {
  for (const [name, value] of Object.entries(SECRETS)) addSecret(name, value);

  await sender.services.profile.saveProfile({ displayName: SECRETS.displayName });
  await deliverText(sender, recipient, SECRETS.question);
  await deliverText(recipient, sender, SECRETS.reply);
  await sender.services.conversations.saveDraft(recipient.accountId, SECRETS.draft);

  const offlineContact = await harness.createTestClient();
  await offlineContact.goOffline();
  await sender.services.contacts.addContactByNumber(offlineContact.phoneE164, SECRETS.contactName);
  await sender.services.messaging.sendText(offlineContact.accountId, SECRETS.undeliveredText);
  await waitForStatus(sender, offlineContact.accountId, 'sent');
}
