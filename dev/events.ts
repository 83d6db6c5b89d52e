import { committeeRoutes } from '@hourkin/domain/api/committees';
import type { eventRoutes } from '@hourkin/domain/api/events';
import type { RouteInput } from '@hourkin/domain/api/route';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import type { UserClient } from './apiClient';

type EventBody = RouteInput<typeof eventRoutes.createEvent>['body'];

/** Two hours that start `dayOffset` days from now. */
export const buildEventPeriod = (dayOffset: number) => {
  const start = addDays(new Date(), dayOffset);
  return { starts_at: start.toISOString(), ends_at: addHours(start, 2).toISOString() };
};

export const buildEventBody = (overrides: Partial<EventBody> = {}): EventBody => ({
  title: 'Spring planting day',
  type: 'event',
  ...buildEventPeriod(7),
  ...overrides,
});

export const createChairedCommittee = async (
  admin: UserClient,
  communityId: string,
  { name, chair }: { name: string; chair: UserClient },
) => {
  const { id } = await admin.call(committeeRoutes.createCommittee, {
    params: { id: communityId },
    body: { name },
  });
  return admin.call(committeeRoutes.updateCommittee, {
    params: { id },
    body: { chair_id: chair.id },
  });
};
