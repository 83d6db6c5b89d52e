import { authRoutes } from '@hourkin/domain/api/auth';
import type { Page } from '@playwright/test';
import { addMember } from '../dev/apiClient';
import { completeExchange } from '../dev/exchanges';
import { downloadFile } from './support/files';
import { DESKTOP_VIEWPORT, expect, expectNoAxeViolations, test } from './support/fixtures';

const getCelebration = (page: Page) =>
  page.getByRole('region', { name: 'Your hours have changed' });

/** Waits for the balance snapshot too, because the app compares a later credit with it. */
const openProfile = async (page: Page): Promise<Page> => {
  await Promise.all([page.waitForResponse('**/balance'), page.goto('/profile')]);
  await expect(page.getByText('’s balance')).toBeVisible();
  return page;
};

test('acceptance check 12: the "10 hours" badge appears at 10 credited hours', async ({
  createPage,
  testCommunity: { community, walter, priya },
}) => {
  const exchange = { communityId: community.id, requester: walter, volunteer: priya };
  await completeExchange({ ...exchange, minutes: 585 });
  const page = await openProfile(await createPage(priya.token));
  await expect(page.getByLabel('10 hours badge, not earned yet')).toBeVisible();

  await completeExchange({ ...exchange, minutes: 15 });

  await expect(getCelebration(page).getByText('10 hours')).toBeVisible();
  await getCelebration(page).getByRole('button', { name: 'Done' }).click();
  await expect(page.getByLabel('10 hours badge, earned')).toBeVisible();
  await expect(page.getByText('Earned: First help, 10 hours')).toBeVisible();
});

test('closing a request shows the new balance to both parties', async ({
  createPage,
  testCommunity: { community, walter, priya },
}) => {
  const volunteerPage = await openProfile(await createPage(priya.token));
  const requesterPage = await openProfile(await createPage(walter.token));

  await completeExchange({ communityId: community.id, requester: walter, volunteer: priya });

  await expect(getCelebration(volunteerPage).getByText('+2.00 h')).toBeVisible();
  await expect(getCelebration(requesterPage).getByText('−2.00 h')).toBeVisible();
  await expectNoAxeViolations(volunteerPage);
});

test('a credit made while the app was closed is celebrated once', async ({
  createPage,
  testCommunity: { community, walter, priya },
}) => {
  const page = await openProfile(await createPage(priya.token));
  await page.goto('about:blank');
  await completeExchange({ communityId: community.id, requester: walter, volunteer: priya });

  await page.goto('/profile');
  await expect(getCelebration(page).getByText('You earned 2.00 h')).toBeVisible();

  await openProfile(page);
  await expect(page.getByText('You helped Walter')).toBeVisible();
  await expect(getCelebration(page)).toBeHidden();
});

test('a ledger row opens its request', async ({
  openAs,
  testCommunity: { community, walter, priya },
}) => {
  const exchange = { communityId: community.id, requester: walter, volunteer: priya };
  const request = await completeExchange(exchange);
  const page = await openAs(walter, '/profile/ledger');

  await page.getByRole('link', { name: /Priya helped you.*−2\.00/ }).click();

  await expect(page).toHaveURL(`/requests/${request.id}`);
});

test('a member downloads a statement for chosen dates', async ({
  openAs,
  testCommunity: { community, walter, priya },
}) => {
  const exchange = { communityId: community.id, requester: walter, volunteer: priya };
  await completeExchange({ ...exchange, minutes: 90, workedOn: '2025-03-06' });
  await completeExchange({ ...exchange, minutes: 60, workedOn: '2025-04-01' });
  const page = await openAs(priya, '/profile');
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Statement of hours' }).click();

  await page.getByLabel('From', { exact: true }).fill('2025-03-01');
  await page.getByLabel('To', { exact: true }).fill('2025-03-31');

  await expect(page.getByRole('img', { name: /Gardening.*1\.50/ })).toBeVisible();
  const { fileName, content } = await downloadFile(page, 'Download PDF');
  expect(fileName).toBe('volunteer-hours-2025-03-01-to-2025-03-31.pdf');
  expect(content.toString()).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('an admin downloads the ledger from the impact report', async ({
  openAs,
  testCommunity: { community, admin, walter, priya },
}) => {
  await completeExchange({ communityId: community.id, requester: walter, volunteer: priya });
  const page = await openAs(admin, '/admin/impact', { viewport: DESKTOP_VIEWPORT });

  const { content } = await downloadFile(page, 'Ledger spreadsheet');

  expect(content.toString()).toContain(
    'Walter Hughes,Clear the back garden,Gardening,Help received,-2,',
  );
});

test('the directory finds a name typed without its accents', async ({
  openAs,
  server,
  testCommunity: { community, walter },
}) => {
  const lukasz = await addMember(server.url, community, { display_name: 'Łukasz Wójcik' });
  const page = await openAs(walter, '/members');
  await expect(page.getByRole('link', { name: 'Priya Nair' })).toBeVisible();

  await page.getByRole('searchbox').pressSequentially('lukasz WOJ');

  await expect(page.getByRole('link', { name: 'Priya Nair' })).toBeHidden();
  await expect(page.getByRole('link', { name: 'Łukasz Wójcik' })).toHaveAttribute(
    'href',
    `/members/${lukasz.id}`,
  );
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('"Ask this member" on a profile addresses the request to that member', async ({
  openAs,
  testCommunity: { walter, priya },
}) => {
  const page = await openAs(walter, `/members/${priya.id}`);

  await page.getByRole('link', { name: 'Ask this member' }).click();

  await expect(page).toHaveURL(`/requests/new?to=${priya.id}`);
});

test("an admin starts a post that celebrates a member's badge", async ({
  openAs,
  testCommunity: { community, admin, walter, priya },
}) => {
  await completeExchange({
    communityId: community.id,
    requester: walter,
    volunteer: priya,
    minutes: 600,
  });
  const page = await openAs(admin, `/members/${priya.id}`);

  await page.getByRole('link', { name: 'Celebrate the 10 hours badge' }).click();

  await expect(page.getByText('Priya has given 10 hours')).toBeVisible();
});

test('a member reports a review from their profile', async ({
  openAs,
  testCommunity: { community, walter, priya },
}) => {
  await completeExchange({ communityId: community.id, requester: walter, volunteer: priya });
  const page = await openAs(priya, '/profile');

  await page.getByRole('button', { name: 'Report the review by Walter Hughes' }).click();
  await page.getByRole('radio', { name: 'Unkind or offensive' }).check();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('The admins have your report.')).toBeVisible();
});

test('a member blocked from their profile can no longer be asked for help', async ({
  openAs,
  testCommunity: { walter, priya },
}) => {
  const page = await openAs(walter, `/members/${priya.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  const dialog = page.getByRole('dialog', { name: 'Block Priya Nair?' });
  await dialog.getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText('You have blocked this member.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Ask this member' })).toBeHidden();
});

test('a member edits their name, description and skills', async ({
  openAs,
  testCommunity: { priya },
}) => {
  const page = await openAs(priya, '/profile/edit');

  await page.getByRole('textbox', { name: 'Name' }).fill('  Pri Nair ');
  await page.getByRole('textbox', { name: 'A few words about you' }).fill('Free on Saturdays.');
  await page.getByRole('checkbox', { name: 'Cooking' }).check();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByText('Pri’s balance')).toBeVisible();
  expect(await priya.call(authRoutes.getCurrentUser)).toMatchObject({
    display_name: 'Pri Nair',
    bio: 'Free on Saturdays.',
    offered_skills: ['cooking'],
  });
});
