import { messageRoutes } from '@hourkin/domain/api/messages';
import { requestRoutes } from '@hourkin/domain/api/requests';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createOpenRequest,
} from '../../dev/exchanges';
import { downloadFile } from '../support/files';
import { expect } from '../support/fixtures';
import { getButton, getExactText, getTextbox } from '../support/locators';
import { chooseMenuItem, fetchRequest, fillNewRequest, test, TITLE } from './support';

test('a conflicting Accept shows the conflict message and the assigned volunteer', async ({
  testCommunity: { admin },
  exchange,
  createPage,
}) => {
  const { id } = await createOpenRequest(exchange);
  const page = await createPage(admin.token);
  await page.route('**/stream', (route) => route.abort());
  await page.route('**/accept?*', async (route) => {
    await exchange.volunteer.call(requestRoutes.acceptRequest, { params: { id } });
    await route.continue();
  });
  await page.goto(`/requests/${id}`);

  await getButton(page, 'Accept').click();

  await expect(getExactText(page, /just before you\. Thank you for offering/)).toBeVisible();
  await expect(getExactText(page, 'Priya accepted')).toBeVisible();
  await getButton(page, 'See open requests').click();
  await expect(getExactText(page, 'Nobody needs a hand just now')).toBeVisible();
});

test('search and the category filter narrow the open requests', async ({ exchange, openAs }) => {
  await createOpenRequest(exchange);
  await createOpenRequest({ ...exchange, title: 'Lift to the café', category: 'transport' });
  const page = await openAs(exchange.volunteer, '/requests');
  const cards = page.getByRole('link', { name: 'Walter Hughes' });
  await expect(cards).toHaveCount(2);

  await getButton(page, 'Search requests').click();
  await page.getByRole('searchbox').pressSequentially('CAFE');
  await expect(cards).toHaveText([/Lift to the café/]);

  await page.getByRole('searchbox').clear();
  await page.getByLabel('Category').getByText('Gardening').click();
  await expect(cards).toHaveText([new RegExp(TITLE)]);
});

test('the requester reschedules, unassigns, cancels and asks again', async ({
  exchange,
  openAs,
}) => {
  const { id } = await createAcceptedRequest(exchange);
  const page = await openAs(exchange.requester, `/requests/${id}`);

  await getButton(page, 'Change time or place').click();
  await page.getByRole('radio', { name: 'On a day' }).check();
  await page.getByLabel('Date', { exact: true }).fill('2131-03-14');
  await getButton(page, 'Save changes').click();
  await expect(getExactText(page, /14 Mar 2131/)).toBeVisible();

  await chooseMenuItem(page, 'Unassign Priya');
  await getButton(page, 'Unassign Priya').click();
  await expect(getExactText(page, 'Waiting for a volunteer')).toBeVisible();

  await chooseMenuItem(page, 'Cancel request');
  await getButton(page, 'Cancel request').click();
  await getButton(page, 'Ask again').click();

  await expect(getTextbox(page, 'Title')).toHaveValue(TITLE);
  expect(await fetchRequest(exchange.requester, id)).toMatchObject({ status: 'cancelled' });
});

test('the volunteer adds the date to a calendar, starts and withdraws', async ({
  exchange,
  openAs,
}) => {
  const { id } = await createAcceptedRequest({ ...exchange, fields: { due_at: '2131-03-14' } });
  const page = await openAs(exchange.volunteer, `/requests/${id}`);

  const { fileName } = await downloadFile(page, 'Add to calendar');
  expect(fileName).toBe(`${TITLE}.ics`);

  await getButton(page, "I've started").click();
  await expect(getExactText(page, 'You started')).toBeVisible();

  await chooseMenuItem(page, "I can't make it");
  await getButton(page, "I can't make it").click();
  await expect(getExactText(page, 'Needs a volunteer')).toBeVisible();
});

test('a request can be addressed to one member', async ({ exchange, openAs }) => {
  const page = await openAs(exchange.requester, '/requests/new');
  await fillNewRequest(page, '1');

  await getButton(page, 'Change who to ask').click();
  await page.getByRole('dialog').getByText('Priya Nair').click();
  await getButton(page, 'Ask for help').click();

  await expect(getExactText(page, 'Waiting for Priya to answer')).toBeVisible();
});

test('the thread shows a reply with no reload', async ({ exchange, openAs }) => {
  const { id } = await createAcceptedRequest(exchange);
  const page = await openAs(exchange.requester, `/requests/${id}`);
  await page.getByRole('link', { name: 'Message Priya' }).click();
  await getTextbox(page, 'Message').fill('Is ten fine?');
  await getButton(page, 'Send message').click();
  await expect(page.getByRole('log')).toContainText('Is ten fine?');

  await exchange.volunteer.call(messageRoutes.sendMessage, {
    params: { id },
    body: { body: 'Ten is grand.' },
  });

  await expect(page.getByRole('log')).toContainText('Ten is grand.');
});

test('hours corrected during a review must be acknowledged', async ({ exchange, openAs }) => {
  const { id } = await createCompletedRequest(exchange);
  const page = await openAs(exchange.requester, `/requests/${id}`);
  await getButton(page, 'Review and confirm hours').click();

  await exchange.volunteer.call(requestRoutes.completeRequest, {
    params: { id },
    body: { actual_minutes: 180 },
  });

  await expect(getButton(page, 'Send review')).toBeHidden();
  await getButton(page, 'Go on with 3.00 h').click();
  await expect(getTextbox(page, 'Hours to credit')).toHaveValue('3.00');
});
