import { randomUUID } from 'node:crypto';
import { authRoutes } from '@hourkin/domain/api/auth';
import { signInUser } from '../dev/apiClient';
import { submitSignIn, submitSignUp } from './support/accountForms';
import { expect, test } from './support/fixtures';
import { clickButton, clickLink, expectScreen, fillField } from './support/locators';

const NEW_PASSWORD = 'a different password';

const waitForLink = async (server, email) =>
  /^http\S+$/m.exec((await server.mailbox.waitForMail(email)).text)[0];

const submitCode = async (page, code) => {
  await fillField(page, '8-digit code', code);
  await page.keyboard.press('Enter');
};

test('a wrong password is a field error, and the correct one opens the picker', async ({
  signUp,
  openSignedOut,
}) => {
  const user = await signUp();
  const page = await openSignedOut('/');
  await submitSignIn(page, { ...user, password: 'wrong password' });
  await expect(page.getByLabel('Password', { exact: true })).toHaveAccessibleDescription(
    /do not match/,
  );

  await submitSignIn(page, user);
  await expectScreen(page, 'Your communities');
});

test('the sign-up code confirms the address and removes the callout', async ({
  server,
  openSignedOut,
}) => {
  const page = await openSignedOut('/sign-up');
  const email = await submitSignUp(page, 'Ana Ruiz');
  await clickLink(page, 'Confirm your e-mail');
  await submitCode(page, await server.mailbox.waitForCode(email));

  await expectScreen(page, 'Your communities');
  await expect(page.getByRole('link', { name: 'Confirm your e-mail' })).toBeHidden();
});

test('a magic link that a mail scanner opened still signs in, and asks for a name', async ({
  server,
  openSignedOut,
}) => {
  const email = `${randomUUID()}+hours@example.org`;
  const page = await openSignedOut('/sign-in');
  await fillField(page, 'E-mail', email);
  await clickLink(page, 'E-mail me a magic link');
  await clickButton(page, 'Send the link');
  const link = await waitForLink(server, email);
  await expectScreen(await openSignedOut(link), 'You are nearly in');

  await page.goto(link);
  await clickButton(page, 'Sign in');
  await fillField(page, 'Your name', 'Walter Hughes');
  await clickButton(page, 'Continue');
  await expect(page.getByText('Welcome, Walter.')).toBeVisible();
});

test('a link with an invalid code offers a new one', async ({ openSignedOut }) => {
  const page = await openSignedOut('/magic-link?email=ana%40example.org&code=00000000');
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Get a new link');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('ana@example.org');
});

test('confirming on a signed-out device explains why a new password is needed', async ({
  server,
  signUp,
  openSignedOut,
}) => {
  const page = await openSignedOut(await waitForLink(server, (await signUp()).email));
  await clickButton(page, 'Confirm e-mail');
  await expectScreen(page, 'Choose a new password');
  await expect(page.getByText('The old password no longer works.')).toBeVisible();
});

test('a forgotten password is replaced after a typed code', async ({
  server,
  signUp,
  openSignedOut,
}) => {
  const { id, email } = await signUp();
  await server.mailbox.waitForMail(email);
  const page = await openSignedOut('/sign-in');
  await fillField(page, 'E-mail', email);
  await clickLink(page, 'Forgot password?');
  await clickButton(page, 'Send the code');
  await submitCode(page, await server.mailbox.waitForCode(email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await clickButton(page, 'Save password');

  await expectScreen(page, 'Your communities');
  expect((await signInUser(server.url, { email, password: NEW_PASSWORD })).id).toBe(id);
});

test('a deep link opens after signing in', async ({ testCommunity, openSignedOut }) => {
  const page = await openSignedOut('/events');
  await submitSignIn(page, testCommunity.priya);
  await expectScreen(page, 'Events');
});

test('the next user of a browser starts on the picker', async ({ testCommunity, openAs }) => {
  const page = await openAs(testCommunity.priya, '/profile');
  await page.getByRole('link', { name: 'Settings', exact: true }).click();
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  await submitSignIn(page, testCommunity.walter);
  await expect(page.getByText('Good to see you, Walter.')).toBeVisible();
});

test('a 401 opens Sign in, then returns to the form with its draft', async ({ signUp, openAs }) => {
  const user = await signUp();
  const page = await openAs(user, '/communities/new');
  await fillField(page, 'Name', 'Orchard Street');
  await user.call(authRoutes.signOut);
  await clickButton(page, 'Create community');
  await expect(page.getByText('You were signed out.')).toBeVisible();

  await submitSignIn(page, user);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Orchard Street');
});
