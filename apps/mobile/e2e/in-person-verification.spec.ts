import {
  expectBadgeEverywhere,
  expectHeadingOnEach,
  pressOnEach,
  startVerification,
  verifyInPerson,
} from './support/contact-flows';
import { expect, test } from './support/fixtures';
import { connectUsers, getMessage, pressButton, sendText, type User } from './support/flows';

test('the code and a tap turn a purple contact green everywhere', async ({ signUp }) => {
  const [first, second] = await Promise.all([
    signUp('First'),
    signUp('Second', { operatingSystem: 'ios' }),
  ]);
  await connectUsers(first, second);
  await sendText(first, 'hello');
  await expect(getMessage(second, 'hello')).toBeVisible();
  await expect(first.page.getByRole('img', { name: 'Verification pending' })).toBeVisible();

  await verifyInPerson(first, second);

  await Promise.all([
    expectBadgeEverywhere(first, second, 'Verified'),
    expectBadgeEverywhere(second, first, 'Verified'),
  ]);
});

test.describe('two iPhones', () => {
  let users: [User, User];

  test.beforeEach(async ({ signUp }) => {
    users = await Promise.all([
      signUp('First', { operatingSystem: 'ios' }),
      signUp('Second', { operatingSystem: 'ios' }),
    ]);
    await connectUsers(...users);
    await startVerification(...users);
  });

  test('verify with the code alone', async () => {
    await pressOnEach(users, 'Codes match');
    await pressOnEach(users, 'Verify with the code alone');

    for (const { page } of users) {
      await expect(page.getByRole('img', { name: 'Verified' })).toBeVisible();
    }
  });

  test('have to start again if one says that the codes differ', async () => {
    const [first, second] = users;

    await pressButton(first, 'Codes match');
    await pressButton(second, 'They’re different');

    await expectHeadingOnEach(users, 'The keys don’t match');
    await pressOnEach(users, 'Try again');
    await expect(first.page.getByRole('button', { name: 'Codes match' })).toBeVisible();
  });
});
