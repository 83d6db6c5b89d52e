import { formatNotificationTitle, getNotificationHref } from '../notificationContent';

const actor = { display_name: 'Tom Weller' };

it.each([
  ['class_joined', 'class', '/offers/1'],
  ['message', 'request', '/requests/1/messages'],
  ['badge_earned', 'member', '/profile/badges'],
  ['report_received', 'report', '/admin/reports/1'],
])('opens %s about a %s at %s', (kind, subject_type, expectedHref) => {
  expect(getNotificationHref({ kind, subject_type, subject_id: '1' })).toBe(expectedHref);
});

it.each([
  ['A class you joined was cancelled', { kind: 'cancelled', subject_type: 'class', actor }],
  ['How was the class with Tom Weller?', { kind: 'review_due', subject_type: 'class', actor }],
  ['Some hours are waiting for your review', { kind: 'review_due', actor: null }],
  ['You earned the “10 hours” badge', { kind: 'badge_earned', badge_code: 'hours_10' }],
])('formats "%s"', (expectedTitle, notification) => {
  expect(formatNotificationTitle(notification)).toBe(expectedTitle);
});
