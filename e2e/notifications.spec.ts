import { communityRoutes } from '@hourkin/domain/api/communities';
import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { offerRoutes } from '@hourkin/domain/api/offers';
import type { Page } from '@playwright/test';
import { createClass } from '../dev/classes';
import { createOpenRequest } from '../dev/exchanges';
import { expect, test } from './support/fixtures';

const getInboxLink = (page: Page) => page.getByRole('link', { name: /^Inbox/ });

test('a notification arrives live, increments the unread count and opens its subject', async ({
  testCommunity,
  openAs,
}) => {
  const { community, walter, priya } = testCommunity;
  const page = await openAs(priya, '/offers');
  await expect(getInboxLink(page)).toHaveAccessibleName('Inbox');

  const request = await createOpenRequest({ communityId: community.id, requester: walter });
  await expect(getInboxLink(page)).toHaveAccessibleName('Inbox, 1 unread');
  await getInboxLink(page).click();
  await page.getByRole('link', { name: 'Walter Hughes is asking for help' }).click();
  await expect(page.getByRole('heading', { name: request.title })).toBeVisible();

  await page.goBack();
  await page.goBack();
  await expect(getInboxLink(page)).toHaveAccessibleName('Inbox');
});

test('a notification from another community switches to that community', async ({
  testCommunity,
  openAs,
}) => {
  const { community, walter, priya } = testCommunity;
  const otherCommunity = await walter.call(communityRoutes.createCommunity, {
    body: { name: 'Willow Court' },
  });
  await priya.call(communityRoutes.joinCommunity, {
    body: { code: otherCommunity.join_code ?? '' },
  });
  const { id } = await createClass({
    communityId: otherCommunity.id,
    teacher: walter,
    participants: [priya],
  });
  const page = await openAs(priya, '/offers');
  await expect(page.getByText(community.name)).toBeVisible();

  await walter.call(offerRoutes.sendOfferMessage, {
    params: { id },
    body: { body: 'Bring a capo.' },
  });
  await expect(getInboxLink(page)).toHaveAccessibleName('Inbox, 1 unread');
  await getInboxLink(page).click();
  await page.getByRole('link', { name: 'Walter Hughes sent a message' }).click();
  await expect(page.getByText('Bring a capo.')).toBeVisible();

  await page.goto('/offers');
  await expect(page.getByText('Willow Court')).toBeVisible();
});

test('"Mark all as read" clears every unread mark', async ({ testCommunity, openAs }) => {
  const { community, admin, walter, priya } = testCommunity;
  await createClass({ communityId: community.id, teacher: priya, participants: [walter, admin] });
  const page = await openAs(priya, '/inbox');
  const unreadMarks = page.getByRole('img', { name: 'Unread' });
  await expect(unreadMarks).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(unreadMarks).toHaveCount(0);
});

test('a kind that is muted creates no notification', async ({ testCommunity, openAs }) => {
  const { community, walter, priya } = testCommunity;
  const page = await openAs(priya, '/settings/notifications');
  const joinSwitch = page.getByRole('switch', { name: 'Someone joins' });
  await joinSwitch.click();
  await expect(joinSwitch).not.toBeChecked();

  await createClass({ communityId: community.id, teacher: priya, participants: [walter] });

  expect((await priya.call(notificationRoutes.listNotifications)).items).toEqual([]);
});
