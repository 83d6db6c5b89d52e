import { eventRoutes } from '@hourkin/domain/api/events';
import ICAL from 'ical.js';
import { buildEventBody, buildEventPeriod, createChairedCommittee } from '../dev/events';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { clickButton, getVisibleText } from './support/locators';

test("a committee's fundraiser goes from creation to an RSVP and a recorded amount", async ({
  testCommunity: { admin, priya, walter },
  openAs,
}) => {
  const adminPage = await openAs(admin, '/events?view=committees');
  await clickButton(adminPage, 'New committee');
  await adminPage.getByLabel('Name').fill('Hall committee');
  await clickButton(adminPage, 'Create committee');
  await clickButton(adminPage, 'Add a member');
  await adminPage.getByRole('button', { name: /Priya Nair/ }).click();
  await clickButton(adminPage, 'Options for Priya Nair');
  await clickButton(adminPage, 'Make chair');
  await expect(adminPage.getByRole('link', { name: 'Priya Nair Chair' })).toBeVisible();

  const chairPage = await openAs(priya, '/events');
  await chairPage.getByRole('link', { name: 'New event' }).click();
  await chairPage.getByRole('radio', { name: 'Fundraiser' }).check();
  await chairPage.getByLabel('Title').fill('Supper for the hall roof');
  await clickButton(chairPage, 'Next');
  await chairPage.getByLabel('Location').fill('Riverside Hall');
  await clickButton(chairPage, 'Next');
  await chairPage.getByLabel('Fundraising goal').fill('£2,000');
  await clickButton(chairPage, 'Next');
  await clickButton(chairPage, 'Publish event');
  await expect(chairPage.getByRole('button', { name: 'Announce it' })).toBeVisible();
  await clickButton(chairPage, 'Not now');

  const memberPage = await openAs(walter, '/events');
  await memberPage.getByRole('link', { name: /Supper.*Fundraiser.*Hall committee/ }).click();
  await memberPage.getByRole('radio', { name: 'Yes' }).click();
  await expect(chairPage.getByRole('link', { name: 'Walter Hughes' })).toBeVisible();

  await clickButton(chairPage, 'Record an amount');
  await chairPage.getByRole('textbox', { name: 'Amount' }).fill('187,50');
  await clickButton(chairPage, 'Record amount');
  await expect(
    memberPage.getByRole('progressbar', { name: '£187.50 raised of £2,000' }),
  ).toBeVisible();
});

test("an admin publishes and announces a member's proposal", async ({
  testCommunity: { admin, walter },
  openAs,
}) => {
  const memberPage = await openAs(walter, '/events');
  await memberPage.getByRole('link', { name: 'Propose an event' }).click();
  await memberPage.getByLabel('Title').fill('Lantern walk');
  await clickButton(memberPage, 'Next');
  await memberPage.getByLabel('Location').press('Enter');
  await clickButton(memberPage, 'Send proposal');
  await expect(getVisibleText(memberPage, 'Waiting for an admin.')).toBeVisible();

  const adminPage = await openAs(admin, '/events');
  await adminPage.getByRole('link', { name: 'One proposal is waiting.' }).click();
  await clickButton(adminPage, 'Publish event');
  await expect(memberPage.getByRole('radiogroup', { name: 'Are you coming?' })).toBeVisible();

  await clickButton(adminPage, 'Announce it');
  await expect(adminPage).toHaveURL(/\/posts\/new\?event=/);
  await expect(adminPage.getByRole('dialog')).toBeHidden();
});

test('"Add to calendar" downloads the .ics file, and offers an update after a change', async ({
  testCommunity: { admin, walter, params },
  openAs,
}) => {
  const body = buildEventBody({ title: 'Soup, bread; reunión 会議' });
  const event = await admin.call(eventRoutes.createEvent, { params, body });
  const page = await openAs(walter, `/events/${event.id}`);

  const { content } = await downloadFile(page, 'Add to calendar');

  const calendar = ICAL.Component.fromString(content.toString());
  const summary = calendar.getFirstSubcomponent('vevent')?.getFirstPropertyValue('summary');
  expect(summary).toBe(body.title);

  await admin.call(eventRoutes.updateEvent, { params: event, body: { location: 'The quay' } });
  await expect(page.getByRole('button', { name: 'Update calendar' })).toBeVisible();
});

test('an admin moves an event, which keeps its duration, and then cancels it', async ({
  testCommunity: { admin, params },
  openAs,
}) => {
  const event = await admin.call(eventRoutes.createEvent, { params, body: buildEventBody() });
  const page = await openAs(admin, `/events/${event.id}`);

  await clickButton(page, 'Event options');
  await clickButton(page, 'Edit event');
  await page.getByLabel('Starts: time').fill('09:30');
  await clickButton(page, 'Save changes');
  await expect(getVisibleText(page, '09:30 – 11:30')).toBeVisible();

  await clickButton(page, 'Event options');
  await clickButton(page, 'Cancel event');
  await clickButton(page.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event');
  await expect(getVisibleText(page, 'This event is cancelled.')).toBeVisible();
});

test('the form names an ambiguous goal and keeps its values across a reload', async ({
  testCommunity: { admin },
  openAs,
}) => {
  const page = await openAs(admin, '/events/new');
  await page.getByRole('radio', { name: 'Fundraiser' }).check();
  await page.getByLabel('Title').fill('Quiz night');
  await clickButton(page, 'Next');
  await page.getByLabel('Location').press('Enter');
  await page.getByLabel('Fundraising goal').fill('1.250');
  await clickButton(page, 'Next');
  await expect(page.getByText('This could mean two amounts.')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('Title')).toHaveValue('Quiz night');
});

test("the month view puts an event on the reader's local day", async ({
  testCommunity: { admin, walter, params },
  createPage,
}) => {
  const period = { starts_at: '2040-04-01T02:00:00Z', ends_at: '2040-04-01T03:00:00Z' };
  await admin.call(eventRoutes.createEvent, { params, body: buildEventBody(period) });
  const page = await createPage(walter.token, { timezoneId: 'America/New_York' });
  await page.clock.setSystemTime('2040-02-15T12:00:00Z');
  await page.goto('/events?view=month');
  const eventLink = page.getByRole('link', { name: 'Spring planting day' });

  await clickButton(page, 'Next month');
  await page.getByRole('checkbox', { name: /31 March, 1 event/ }).click();
  await expect(eventLink).toBeVisible();

  await page.getByRole('checkbox', { name: /30 March, no events/ }).click();
  await expect(eventLink).toBeHidden();
});

test('a committee filters the events, which remain after its deletion', async ({
  testCommunity: { admin, priya, params },
  openAs,
}) => {
  const { id } = await createChairedCommittee(admin, params.id, { name: 'Garden', chair: priya });
  for (const details of [{ title: 'Weeding', committee_id: id }, { title: 'Quiz night' }]) {
    const body = buildEventBody({ ...details, ...buildEventPeriod(-3) });
    await admin.call(eventRoutes.createEvent, { params, body });
  }
  const page = await openAs(admin, '/events?view=past');

  await page.getByRole('radio', { name: 'Garden' }).click();
  await expect(page.getByRole('link', { name: 'Weeding' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Quiz night' })).toBeHidden();

  await page.getByRole('tab', { name: 'Committees' }).click();
  await page.getByRole('link', { name: 'Chaired by Priya Nair' }).click();
  await clickButton(page, 'Committee options');
  await clickButton(page, 'Delete committee');
  await clickButton(page.getByRole('dialog', { name: 'Delete Garden?' }), 'Delete committee');
  await expect(getVisibleText(page, 'No committees yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('link', { name: 'Weeding' })).toBeVisible();
});
