import { randomUUID } from 'node:crypto';
import { authRoutes } from '@hourkin/domain/api/auth';
import { signInUser } from '../dev/apiClient';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { clickButton, clickLink, expectScreen, fillField } from './support/locators';

test('signing out offline removes the token, the cache and the drafts', async ({
  signUp,
  openAs,
}) => {
  const user = await signUp();
  const page = await openAs(user, '/communities/new');
  await fillField(page, 'Name', 'Orchard Street');
  await clickButton(page, 'Back');
  await clickLink(page, 'Settings');
  await page.route('**/api/v1/**', (route) => route.abort());
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  await expectScreen(page, 'Sign in');
  for (const text of [user.token, user.id, 'Orchard Street']) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(text);
  }
});

test('the e-mail changes after the code that was sent to the new address', async ({
  server,
  signUp,
  openAs,
}) => {
  const user = await signUp();
  const newEmail = `${randomUUID()}@example.org`;
  const page = await openAs(user, '/settings/email');
  await fillField(page, 'New e-mail', newEmail);
  await fillField(page, 'Your password', user.password);
  await clickButton(page, 'Continue');
  await fillField(page, '8-digit code', await server.mailbox.waitForCode(newEmail));
  await clickButton(page, 'Change e-mail');

  await expectScreen(page, 'Settings');
  await expect(page.getByText(newEmail, { exact: true })).toBeVisible();
});

test('the password changes after the current one is typed', async ({ server, signUp, openAs }) => {
  const user = await signUp();
  const newPassword = randomUUID();
  const page = await openAs(user, '/settings/password');
  await fillField(page, 'Current password', user.password);
  await fillField(page, 'New password', newPassword);
  await page.keyboard.press('Enter');

  await expectScreen(page, 'Settings');
  expect((await signInUser(server.url, { ...user, password: newPassword })).id).toBe(user.id);
});

test('another device can be signed out', async ({ server, signUp, openAs }) => {
  const user = await signUp();
  const otherDevice = await signInUser(server.url, user);
  const page = await openAs(user, '/settings/devices');
  await clickButton(page, 'Sign out Unknown device');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByText('You are not signed in anywhere else.')).toBeVisible();
  expect((await otherDevice.send(authRoutes.getCurrentUser)).status).toBe(401);
});

test('"Download my data" saves a JSON file', async ({ signUp, openAs }) => {
  const user = await signUp();
  const page = await openAs(user, '/settings');
  const { content } = await downloadFile(page, 'Download my data');
  expect(JSON.parse(content.toString())).toMatchObject({
    user: { email: user.email },
  });
});

test('an account is deleted only with the correct password', async ({
  server,
  testCommunity,
  openAs,
}) => {
  const { walter } = testCommunity;
  const page = await openAs(walter, '/settings');
  await clickLink(page, 'Delete my account');
  await clickButton(page, 'Delete my account');
  await fillField(page, 'Your password', 'wrong password');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText('That is not your current password.')).toBeVisible();

  await fillField(page, 'Your password', walter.password);
  await clickButton(page, 'Delete for good');
  await expectScreen(page, 'Sign in');
  await expect(signInUser(server.url, walter)).rejects.toMatchObject({ status: 400 });
});

test('the privacy page opens from Sign up and names the operator', async ({ openSignedOut }) => {
  const page = await openSignedOut('/sign-up');
  await clickLink(page, 'Privacy');
  await expect(page.getByText('hello@hourkin.test')).toBeVisible();
});
