import { offerRoutes } from '@hourkin/domain/api/offers';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { addMember } from '../dev/apiClient';
import { createClass, getInstantFromNow } from '../dev/classes';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test('acceptance check 7: a third member sees "Full" and cannot join', async ({
  server,
  testCommunity,
  openAs,
}) => {
  const { community, admin, walter, priya } = testCommunity;
  await createClass({
    communityId: community.id,
    teacher: admin,
    participants: [walter, priya],
    fields: { seats: 2 },
  });
  const page = await openAs(await addMember(server.url, community), '/offers');

  const card = page.getByRole('link', { name: 'Guitar for beginners' });
  await expect(card.getByText('Full', { exact: true })).toBeVisible();
  await card.click();

  await expect(getButton(page, 'Full')).toBeDisabled();
  await expect(getButton(page, 'Join')).toHaveCount(0);
});

test('a member who joins from a stale screen sees "Full"', async ({
  testCommunity,
  createPage,
}) => {
  const { community, admin, walter, priya } = testCommunity;
  const { id } = await createClass({
    communityId: community.id,
    teacher: admin,
    fields: { seats: 1 },
  });
  const page = await createPage(walter.token);
  await page.route('**/stream', (route) => route.abort());
  await page.goto(`/offers/${id}`);
  await expect(getButton(page, 'Join')).toBeVisible();
  await priya.call(offerRoutes.joinOffer, { params: { id } });

  await getButton(page, 'Join').click();

  await expect(page.getByText('This class is full.')).toBeVisible();
  await expect(getButton(page, 'Full')).toBeDisabled();
});

test('a class goes from offer to credited hours', async ({ testCommunity, openAs }) => {
  const { params, admin, walter, priya } = testCommunity;
  const teacherPage = await openAs(priya, '/offers');
  const attendeePage = await openAs(walter, '/offers');

  await test.step('Priya offers it', async () => {
    await teacherPage.getByRole('link', { name: 'New offer' }).click();
    await teacherPage.getByRole('textbox', { name: 'Title' }).fill('Sourdough at home');
    await teacherPage.getByRole('combobox', { name: 'Skill' }).selectOption({ label: 'Cooking' });
    await teacherPage.getByRole('textbox', { name: 'Hours per session' }).fill('1,5');
    await getButton(teacherPage, 'Offer this class').click();
    await expect(teacherPage.getByText('You are teaching.')).toBeVisible();
  });

  await test.step('Walter sees the cost and joins', async () => {
    await attendeePage.getByRole('link', { name: 'Sourdough at home' }).click();
    await expect(attendeePage.getByText(/Costs 1\.5\sh, only if you come/)).toBeVisible();
    await getButton(attendeePage, 'Join').click();
    await expect(teacherPage.getByRole('link', { name: 'Walter Hughes' })).toBeVisible();
  });

  await test.step('Denise joins, and the class starts', async () => {
    const offerParams = { id: teacherPage.url().split('/').at(-1) ?? '' };
    await admin.call(offerRoutes.joinOffer, { params: offerParams });
    await priya.call(offerRoutes.updateOffer, {
      params: offerParams,
      body: { starts_at: getInstantFromNow(-5) },
    });
  });

  await test.step('Priya records only Walter as an attendee', async () => {
    await getButton(teacherPage, 'Tick who came').click();
    await teacherPage.getByRole('checkbox', { name: 'Walter Hughes' }).click();
    await getButton(teacherPage, 'Save attendance').click();
  });

  await test.step('Walter reviews', async () => {
    await getButton(attendeePage, 'Review the class').click();
    await attendeePage.getByRole('radio', { name: '5 stars' }).click();
    await getButton(attendeePage, 'Send review').click();
  });

  await expect(teacherPage.getByRole('listitem').getByText(/You earned 1\.50\sh/)).toBeVisible();
  await expect(attendeePage.getByRole('listitem').getByText(/You spent 1\.50\sh/)).toBeVisible();
  const wallets = await Promise.all(
    [priya, walter, admin].map((member) => member.call(walletRoutes.getWallet, { params })),
  );
  expect(wallets.map((wallet) => wallet.balance_minutes)).toEqual([90, -90, 0]);
});

test('leaving reopens a full class', async ({ testCommunity, openAs }) => {
  const { community, admin, walter } = testCommunity;
  const { id } = await createClass({
    communityId: community.id,
    teacher: admin,
    participants: [walter],
    fields: { seats: 1 },
  });
  const page = await openAs(walter, `/offers/${id}`);

  await getButton(page, 'Leave class').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave class' }).click();

  await expect(page.getByText('1 seat left')).toBeVisible();
});

test('the form rejects fewer seats than participants, then saves as full', async ({
  testCommunity,
  openAs,
}) => {
  const { community, admin, walter, priya } = testCommunity;
  const { id } = await createClass({
    communityId: community.id,
    teacher: admin,
    participants: [walter, priya],
  });
  const page = await openAs(admin, `/offers/${id}/edit`);

  await page.getByRole('textbox', { name: 'Seats' }).fill('1');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('2 people have joined')).toBeVisible();

  await page.getByRole('textbox', { name: 'Seats' }).fill('2');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Full', { exact: true })).toBeVisible();
});

test('"Repeat next week" offers the same class a week later', async ({ testCommunity, openAs }) => {
  const { community, params, priya } = testCommunity;
  const original = await createClass({ communityId: community.id, teacher: priya });
  const page = await openAs(priya, `/offers/${original.id}`, { timezoneId: 'UTC' });

  await getButton(page, 'More options').click();
  await getButton(page, 'Repeat next week').click();
  await getButton(page, 'Offer this class').click();
  await expect(page.getByText('Your class is open for members to join.')).toBeVisible();

  const { items } = await priya.call(offerRoutes.listOffers, { params });
  expect(items[1]).toMatchObject({
    title: original.title,
    starts_at: new Date(Date.parse(original.starts_at) + WEEK_MS).toISOString(),
  });
});

test('a teacher cancels a class after confirming', async ({ testCommunity, openAs }) => {
  const { community, priya } = testCommunity;
  const { id } = await createClass({ communityId: community.id, teacher: priya });
  const page = await openAs(priya, `/offers/${id}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Cancel class').click();
  await page
    .getByRole('dialog', { name: 'Cancel this class?' })
    .getByRole('button', { name: 'Cancel class' })
    .click();

  await expect(page.getByText('This class was cancelled.')).toBeVisible();
});

test('a participant downloads the class for their calendar', async ({ testCommunity, openAs }) => {
  const { community, priya, walter } = testCommunity;
  const { id } = await createClass({
    communityId: community.id,
    teacher: priya,
    participants: [walter],
  });
  const page = await openAs(walter, `/offers/${id}`);

  const { fileName } = await downloadFile(page, 'Add to calendar');

  expect(fileName).toBe('Guitar for beginners.ics');
});
