import { communityRoutes } from '@hourkin/domain/api/communities';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { createImage } from '../dev/files';
import { submitSignUp } from './support/accountForms';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { clickButton, clickLink, expectScreen, fillField } from './support/locators';

const JOIN_CODE_PATTERN = /^[A-HJKMNP-Z2-9]{6}$/;

const getFirstCommunity = async (user) =>
  (await user.call(communityRoutes.listCommunities)).items[0];

const expectCurrentCommunity = (page, name) =>
  expect(page.getByRole('button', { name: `${name}, switch community` })).toBeVisible();

const submitJoinCode = async (page, code) => {
  await clickLink(page, 'Join with code');
  await fillField(page, 'Joining code', code);
  await page.keyboard.press('Enter');
};

const signUpThroughScreens = async (page, displayName) => {
  await clickLink(page, 'Create account');
  await submitSignUp(page, displayName);
};

const createCommunityThroughScreens = async (page) => {
  await signUpThroughScreens(page, 'Denise Okafor');
  await clickLink(page, 'Create community');
  await fillField(page, 'Name', 'Riverside Helpers');
  await clickButton(page, 'Create community');
};

const expectMembershipSummary = async (page, summary) => {
  await clickButton(page, 'Riverside Helpers, switch community');
  await expect(page.getByRole('dialog').getByText(summary, { exact: true })).toBeVisible();
};

test('acceptance check 1: creating a community shows its code and makes the user admin', async ({
  openSignedOut,
}) => {
  const page = await openSignedOut('/');
  await createCommunityThroughScreens(page);
  await expect(page.getByText(JOIN_CODE_PATTERN)).toBeVisible();

  await clickButton(page, 'Open community');
  await expectMembershipSummary(page, '1 member · Admin');
});

test('acceptance check 2: a lowercase code joins as a member, and the feed is empty', async ({
  openSignedOut,
}) => {
  const adminPage = await openSignedOut('/');
  await createCommunityThroughScreens(adminPage);
  const code = await adminPage.getByText(JOIN_CODE_PATTERN).innerText();

  const page = await openSignedOut('/');
  await signUpThroughScreens(page, 'Walter Hughes');
  await submitJoinCode(page, code.toLowerCase());

  await expectScreen(page, 'Feed');
  await expect(page.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
  await expectMembershipSummary(page, '2 members');
});

test('an unknown code shows "Code not found"', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/communities');
  await submitJoinCode(page, 'ZZZZZ0');
  await expect(page.getByText('Code not found')).toBeVisible();
});

test('a join link survives sign-up', async ({ testCommunity, openSignedOut }) => {
  const page = await openSignedOut(testCommunity.community.join_url);
  await clickLink(page, 'Create account');
  await submitSignUp(page, 'Samir Haddad');
  await clickButton(page, 'Join');
  await expectCurrentCommunity(page, 'Riverside Helpers');
});

test("a new community takes its currency from the browser's time zone", async ({
  signUp,
  openAs,
}) => {
  const user = await signUp();
  const page = await openAs(user, '/communities/new', {
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
  });
  await fillField(page, 'Name', 'Banco de Tiempo');
  await page.keyboard.press('Enter');

  await expectScreen(page, 'Invite people');
  expect(await getFirstCommunity(user)).toMatchObject({
    time_zone: 'Europe/Madrid',
    currency: 'EUR',
  });
});

test('a logo that is picked in the form is saved with the community', async ({
  signUp,
  openAs,
}) => {
  const user = await signUp();
  const page = await openAs(user, '/communities/new');
  await fillField(page, 'Name', 'Orchard Street');
  await chooseFiles(page, 'Add a logo', [await createImage()]);
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await clickButton(page, 'Create community');

  await expectScreen(page, 'Invite people');
  expect((await getFirstCommunity(user)).logo_url).not.toBeNull();
});

test('a regenerated code is the one that is copied', async ({ testCommunity, openAs }) => {
  const { admin, community } = testCommunity;
  const page = await openAs(admin, '/code', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.getByRole('button', { name: 'Regenerate code' }).click();
  await clickButton(page.getByRole('dialog'), 'Regenerate code');
  await expect(page.getByText(community.join_code, { exact: true })).toBeHidden();
  await clickButton(page, 'Copy code');

  const { join_code } = await getFirstCommunity(admin);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(join_code);
});

test('a switch of community survives a reload', async ({ testCommunity, openAs }) => {
  await testCommunity.priya.call(communityRoutes.createCommunity, {
    body: { name: 'Orchard Street' },
  });
  const page = await openAs(testCommunity.priya, '/requests');
  await clickButton(page, 'Riverside Helpers, switch community');
  await page.getByRole('dialog').getByRole('button', { name: 'Orchard Street' }).click();
  await page.reload();
  await expectCurrentCommunity(page, 'Orchard Street');
});

test('a removed member lands on the picker and is told why', async ({ testCommunity, openAs }) => {
  const { admin, params, priya } = testCommunity;
  const page = await openAs(priya, '/requests');
  await expectCurrentCommunity(page, 'Riverside Helpers');
  await admin.call(membershipRoutes.updateMember, {
    params: { ...params, user_id: priya.id },
    body: { status: 'removed' },
  });

  await expectScreen(page, 'Your communities');
  await expect(page.getByText('You are no longer a member of Riverside Helpers.')).toBeVisible();
});

test('a member who leaves in Settings can rejoin with a pasted link', async ({
  testCommunity,
  openAs,
}) => {
  const page = await openAs(testCommunity.priya, '/profile');
  await page.getByRole('link', { name: 'Settings', exact: true }).click();
  await clickButton(page, 'Leave Riverside Helpers');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();

  await submitJoinCode(page, testCommunity.community.join_url);
  await expectCurrentCommunity(page, 'Riverside Helpers');
});
