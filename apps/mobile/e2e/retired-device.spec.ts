import { DAY_MS } from '@alcove/protocol';
import { openContactDetails, verifyInPerson } from './support/contact-flows';
import { expect, test } from './support/fixtures';
import { connectUsers, pressButton } from './support/flows';

test('a device unused for over 30 days leaves a verified contact green', async ({
  signUp,
  advanceTime,
}) => {
  const [user, unusedDevice] = await Promise.all([signUp('User'), signUp('Colleague')]);
  await unusedDevice.killApp();
  const contact = await signUp('Colleague', { phoneE164: unusedDevice.phoneE164 });
  await pressButton(contact, 'Codes match');
  await pressButton(contact, 'Done');
  await connectUsers(user, contact);
  await verifyInPerson(user, contact);

  await advanceTime(31 * DAY_MS);
  await openContactDetails(user, contact);

  await expect(user.page.getByText(/^Retired · last seen/)).toBeVisible();
  const badge = user.page.getByRole('img', { name: 'Verified' }).filter({ hasText: 'Verified' });
  await expect(badge).toBeVisible();
});
