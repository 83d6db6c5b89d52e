import { eventRoutes } from '@hourkin/domain/api/events';
import { getCalendarPeriod } from '@hourkin/domain/calendar';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { callEventRoute, createEventFixture } from '../../events/__tests__/support';
import { buildIcs } from '../ics';

const server = await startTestServer();
const { admin, walter, createEvent } = await createEventFixture(server);

const requestIcs = (event) => walter.send(eventRoutes.getEventIcs, { params: { id: event.id } });
const parseIcsEvent = (text) => new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent');
const downloadIcsEvent = async (event) => parseIcsEvent(await (await requestIcs(event)).text());
const getProperty = (icsEvent, name) => String(icsEvent.getFirstPropertyValue(name));

it('is served as text/calendar', async () => {
  const response = await requestIcs(await createEvent(admin));
  expect(response.headers.get('Content-Type')).toMatch(/^text\/calendar/);
});

it('has UTC times across the start of daylight saving time in New York', async () => {
  const event = await createEvent(admin, {
    starts_at: '2027-03-14T01:30:00-05:00',
    ends_at: '2027-03-14T03:30:00-04:00',
  });

  const icsEvent = await downloadIcsEvent(event);

  expect(getProperty(icsEvent, 'dtstart')).toBe('2027-03-14T06:30:00Z');
  expect(getProperty(icsEvent, 'dtend')).toBe('2027-03-14T07:30:00Z');
});

it.each([
  ['commas and semicolons', 'Soup, bread; then "dancing": all welcome'],
  ['backslashes', 'Tidy C:\\new\\notes'],
  ['many emoji', `Party ${'🎉👨‍👩‍👧'.repeat(18)}`],
  ['several scripts', 'Reunión 会議 собрание اجتماع '.repeat(4).trim()],
])('keeps a title and a location with %s', async (_description, text) => {
  const icsEvent = await downloadIcsEvent(
    await createEvent(admin, { title: text, location: text }),
  );

  expect(getProperty(icsEvent, 'summary')).toBe(text);
  expect(getProperty(icsEvent, 'location')).toBe(text);
});

it('keeps iCalendar syntax in a description as text', async () => {
  const description = 'Bring gloves\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other';
  const icsEvent = await downloadIcsEvent(await createEvent(admin, { description }));
  expect(getProperty(icsEvent, 'description')).toBe(description);
});

it('folds lines at 75 bytes', async () => {
  const response = await requestIcs(await createEvent(admin, { title: '🎉'.repeat(120) }));
  const lineLengths = (await response.text()).split('\r\n').map((line) => Buffer.byteLength(line));
  expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
});

it('keeps the UID and raises the sequence after an edit', async () => {
  const event = await createEvent(admin);
  const original = await downloadIcsEvent(event);
  await callEventRoute(admin, 'updateEvent', event, { location: 'The quay' });

  const updated = await downloadIcsEvent(event);

  expect(getProperty(updated, 'uid')).toBe(getProperty(original, 'uid'));
  expect([original, updated].map((item) => getProperty(item, 'sequence'))).toEqual(['0', '1']);
});

it('marks a cancelled event', async () => {
  const event = await callEventRoute(admin, 'cancelEvent', await createEvent(admin));
  expect(getProperty(await downloadIcsEvent(event), 'status')).toBe('CANCELLED');
});

it('writes a date without a time as an all-day entry', () => {
  const period = getCalendarPeriod('2027-03-31', 90);
  const entry = { id: 'request-1', title: 'Lift', description: '', ...period };

  const icsEvent = parseIcsEvent(buildIcs(entry, 'https://example.org/requests/request-1'));

  expect(getProperty(icsEvent, 'dtstart')).toBe('2027-03-31');
  expect(getProperty(icsEvent, 'dtend')).toBe('2027-04-01');
});
