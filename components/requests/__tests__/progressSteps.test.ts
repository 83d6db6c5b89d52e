import type { HelpRequest } from '@hourkin/domain/api/requests';
import { listProgressSteps } from '../progressSteps';
import { ACCEPTED, ADDRESSED, COMPLETED, OPEN, TIMESTAMP } from './fixtures';

const listTitles = (request: HelpRequest, userId: string, state: string) =>
  listProgressSteps(request, userId, 'Europe/London')
    .filter((step) => step.state === state)
    .map((step) => step.title);

test.each([
  ['walter', 'Waiting for a volunteer', OPEN],
  ['priya', 'Needs a volunteer', OPEN],
  ['walter', 'The date passed without a volunteer', { ...OPEN, due_at: '2026-01-01' }],
  ['walter', 'Waiting for Priya to answer', { ...ADDRESSED, due_at: '2026-01-01' }],
  ['priya', 'Your answer', ADDRESSED],
  ['walter', 'Priya can’t help this time', { ...ADDRESSED, declined_at: TIMESTAMP }],
  ['walter', 'Priya’s turn to help', ACCEPTED],
  ['priya', 'Your turn to help', ACCEPTED],
  ['walter', 'Priya started', { ...ACCEPTED, started_at: TIMESTAMP }],
  ['walter', 'Your review', COMPLETED],
  ['denise', 'Waiting for both reviews', COMPLETED],
  ['denise', 'Waiting for Walter’s review', { ...COMPLETED, volunteer_has_reviewed: true }],
])('the only current step for %s is "%s"', (userId, expectedTitle, request) => {
  expect(listTitles(request, userId, 'current')).toEqual([expectedTitle]);
});

test('a cancelled request ends after the steps that took place', () => {
  const request: HelpRequest = { ...ACCEPTED, status: 'cancelled', cancelled_at: TIMESTAMP };

  const steps = listProgressSteps(request, 'walter', 'Europe/London');

  expect(steps.map((step) => step.state)).toEqual(['done', 'done', 'cancelled']);
});
