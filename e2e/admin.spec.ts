import { communityRoutes } from '@hourkin/domain/api/communities';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { postRoutes } from '@hourkin/domain/api/posts';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import type { Page } from '@playwright/test';
import { runSql } from '../dev/database';
import { completeExchange, createAcceptedRequest, createCompletedRequest } from '../dev/exchanges';
import { expect, test } from './support/fixtures';
import { clickLink } from './support/locators';

/** Presses a button that opens a confirmation, and then the button of the same name inside it. */
const confirmAction = async (page: Page, name: string) => {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

test('a promoted member gets the Admin panel without a reload', async ({
  testCommunity: { admin, priya },
  openAs,
}) => {
  const memberPage = await openAs(priya, '/admin');
  await expect(memberPage.getByText('This is for admins')).toBeVisible();

  const page = await openAs(admin, '/admin');
  await clickLink(page, /^Members/);
  await page.getByRole('searchbox').fill('nair');
  await expect(page.getByRole('link', { name: 'Walter Hughes' })).toBeHidden();
  await clickLink(page, 'Priya Nair');
  await confirmAction(page, 'Make an admin');

  await expect(memberPage.getByRole('link', { name: 'Needs attention' })).toBeVisible();
});

test('the Admins filter lists only admins', async ({
  testCommunity: { admin, priya, params },
  openAs,
}) => {
  await admin.call(membershipRoutes.updateMember, {
    params: { ...params, user_id: priya.id },
    body: { role: 'admin' },
  });
  const page = await openAs(admin, '/admin/members');

  await page.getByRole('tab', { name: 'Admins' }).click();
  await expect(page.getByRole('link', { name: 'Walter Hughes' })).toBeHidden();
  await expect(page.getByRole('link', { name: 'Priya Nair' })).toBeVisible();
});

test('an admin previews a removal, removes the member and restores them', async ({
  testCommunity: { admin, walter, priya, params },
  openAs,
}) => {
  await createAcceptedRequest({ communityId: params.id, requester: walter, volunteer: priya });
  const memberPage = await openAs(priya, '/requests?filter=accepted');
  await expect(memberPage.getByText('Clear the back garden')).toBeVisible();

  const page = await openAs(admin, '/admin/members');
  await clickLink(page, 'Priya Nair');
  await page.getByRole('button', { name: 'Remove from community' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('1 accepted request will need a new volunteer.')).toBeVisible();
  await sheet.getByRole('button', { name: 'Remove from community' }).click();
  await expect(memberPage).toHaveURL('/communities');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Removed' }).click();
  await page.getByRole('button', { name: 'Restore Priya Nair' }).click();
  await expect(page.getByText('Nobody has been removed')).toBeVisible();
  await page.getByRole('tab', { name: 'Current' }).click();
  await expect(page.getByRole('link', { name: 'Priya Nair' })).toBeVisible();
});

test('an admin enters a missing review, which credits the hours', async ({
  testCommunity: { admin, walter, priya, params },
  openAs,
  server,
}) => {
  const { id } = await createCompletedRequest({
    communityId: params.id,
    requester: walter,
    volunteer: priya,
  });
  await priya.call(requestRoutes.reviewRequest, { params: { id }, body: { stars: 5 } });
  const backdateSql = `UPDATE requests SET completed_at = now() - interval '8 days' WHERE id = $1`;
  await runSql(server.databaseUrl, backdateSql, [id]);

  const page = await openAs(admin, '/admin');
  await clickLink(page, 'Needs attention');
  await page.getByRole('button', { name: 'Enter the review' }).click();
  await page.getByRole('radio', { name: '4 stars' }).check();
  await page.getByRole('textbox', { name: 'Hours to credit' }).fill('1,5');
  await page.getByRole('button', { name: 'Save review' }).click();

  await expect(page.getByRole('heading', { name: 'All is well' })).toBeVisible();
  expect(await priya.call(walletRoutes.getWallet, { params })).toMatchObject({
    balance_minutes: 90,
  });
});

test('a dismissed item can be put back on the list', async ({
  testCommunity: { admin, walter, priya, params },
  openAs,
}) => {
  await completeExchange({
    communityId: params.id,
    requester: walter,
    volunteer: priya,
    confirmedMinutes: 30,
  });
  const page = await openAs(admin, '/admin/attention');

  await page.getByRole('button', { name: 'Dismiss: Clear the back garden' }).click();
  await expect(page.getByRole('heading', { name: 'All is well' })).toBeVisible();
  await page.getByRole('tab', { name: 'Dismissed' }).click();
  await page.getByRole('button', { name: 'Put back' }).click();
  await page.getByRole('tab', { name: 'To do' }).click();

  await expect(page.getByRole('button', { name: 'Dismiss: Clear the back garden' })).toBeVisible();
});

test('an admin finds a credit and corrects it, and the volunteer sees why', async ({
  testCommunity: { admin, walter, priya, params },
  openAs,
}) => {
  await completeExchange({
    communityId: params.id,
    requester: walter,
    volunteer: priya,
    minutes: 900,
  });

  const page = await openAs(admin, '/admin');
  await page.getByRole('button', { name: 'Correct a credit' }).click();
  await page.getByRole('button', { name: 'Priya Nair' }).click();
  await clickLink(page, 'Clear the back garden');
  await page.getByRole('button', { name: 'Correct the hours' }).click();
  await page.getByRole('textbox', { name: 'The right hours' }).fill('1:30');
  await page.getByRole('textbox', { name: 'Reason' }).fill('15 was typed for 1.5');
  await expect(page.getByText(/13\.50\sh goes back from Priya to Walter/)).toBeVisible();
  await page.getByRole('button', { name: 'Save correction' }).click();
  await expect(page.getByText(/Earned 1\.50\sh/)).toBeVisible();

  const volunteerPage = await openAs(priya, '/profile/ledger');
  await expect(volunteerPage.getByText('15 was typed for 1.5')).toBeVisible();
  await expect(volunteerPage.getByText('−13.50')).toBeVisible();
});

test('a member reports a post, and an admin hides it and handles the report', async ({
  testCommunity: { admin, walter, priya, params },
  openAs,
}) => {
  await walter.call(postRoutes.createPost, { params, body: { body: 'Cheap watches for sale' } });
  const reporterPage = await openAs(priya, '/feed');
  await reporterPage.getByRole('button', { name: /options/i }).click();
  await reporterPage.getByRole('button', { name: 'Report' }).click();
  await reporterPage.getByRole('radio', { name: 'Advertising or a scam' }).check();
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage.getByText('The admins have your report.')).toBeVisible();

  const page = await openAs(admin, '/admin/attention');
  await clickLink(page, 'Read the report');
  await expect(page.getByText('Cheap watches for sale')).toBeVisible();
  await confirmAction(page, 'Hide the post');
  await page.getByRole('button', { name: 'Mark as handled' }).click();
  await expect(page.getByRole('heading', { name: 'All is well' })).toBeVisible();

  await page.goto('/admin/hidden-posts');
  await expect(page.getByText('Cheap watches for sale')).toBeVisible();
});

test("an admin changes the community's name and time zone", async ({
  testCommunity: { admin, params },
  openAs,
}) => {
  const page = await openAs(admin, '/admin/details');

  await page.getByRole('textbox', { name: 'Name' }).fill('Harbour Helpers');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('button', { name: 'New York (Eastern Time)' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page).toHaveURL('/admin');
  expect(await admin.call(communityRoutes.getCommunity, { params })).toMatchObject({
    name: 'Harbour Helpers',
    time_zone: 'America/New_York',
  });
});

test('a member unblocks someone from Settings', async ({
  testCommunity: { walter, priya, params },
  openAs,
}) => {
  await priya.call(moderationRoutes.blockMember, { params: { ...params, user_id: walter.id } });
  const page = await openAs(priya, '/settings/blocked');

  await page.getByRole('button', { name: 'Unblock Walter Hughes' }).click();

  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
});

test('a member leaves a community from Settings', async ({ testCommunity: { priya }, openAs }) => {
  const page = await openAs(priya, '/settings');

  await page.getByRole('button', { name: 'Leave Riverside Helpers' }).click();
  await page.getByRole('button', { name: 'Leave community' }).click();

  await expect(page).toHaveURL('/communities');
  expect((await priya.call(communityRoutes.listCommunities)).items).toEqual([]);
});

test('the only admin is asked to name another before leaving', async ({
  testCommunity: { admin },
  openAs,
}) => {
  const page = await openAs(admin, '/settings');

  await page.getByRole('button', { name: 'Leave Riverside Helpers' }).click();
  await page.getByRole('button', { name: 'Choose a member' }).click();

  await expect(page).toHaveURL('/admin/members');
});

test('the only member closes the community by leaving', async ({
  testCommunity: { priya, params },
  openAs,
}) => {
  await priya.call(membershipRoutes.leaveCommunity, { params });
  await priya.call(communityRoutes.createCommunity, { body: { name: 'Hillside' } });
  const page = await openAs(priya, '/settings');

  await page.getByRole('button', { name: 'Leave Hillside' }).click();
  await page.getByRole('button', { name: 'Leave and close' }).click();

  await expect(page).toHaveURL('/communities');
  expect((await priya.call(communityRoutes.listCommunities)).items).toEqual([]);
});
