import { TZDate } from '@date-fns/tz';
import { committeeRoutes } from '@hourkin/domain/api/committees';
import { eventRoutes, RSVP_ANSWERS, type RsvpAnswer } from '@hourkin/domain/api/events';
import type { RouteInput } from '@hourkin/domain/api/route';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextSaturday } from 'date-fns/nextSaturday';
import { set } from 'date-fns/set';
import { createChairedCommittee } from '../events';
import type { SampleCommunity } from './community';
import type { SampleName } from './people';

interface SampleEvent {
  author: SampleName;
  body: RouteInput<typeof eventRoutes.createEvent>['body'];
  answers?: Partial<Record<RsvpAnswer, SampleName[]>>;
  donations?: { amount: string; note: string }[];
}

const seedCommittee = async (
  { members, params }: SampleCommunity,
  name: string,
  [chair, ...otherMembers]: [SampleName, ...SampleName[]],
): Promise<string> => {
  const { denise } = members;
  const { id } = await createChairedCommittee(denise, params.id, { name, chair: members[chair] });
  for (const member of otherMembers) {
    const body = { user_id: members[member].id };
    await denise.call(committeeRoutes.addCommitteeMember, { params: { id }, body });
  }
  return id;
};

const seedEvent = async (
  { members, params }: SampleCommunity,
  { author, body, answers = {}, donations = [] }: SampleEvent,
): Promise<string> => {
  const { id } = await members[author].call(eventRoutes.createEvent, { params, body });
  for (const answer of RSVP_ANSWERS) {
    for (const name of answers[answer] ?? []) {
      await members[name].call(eventRoutes.setRsvp, { params: { id }, body: { answer } });
    }
  }
  for (const donation of donations) {
    await members[author].call(eventRoutes.recordDonation, { params: { id }, body: donation });
  }
  return id;
};

export const seedEvents = async (sample: SampleCommunity): Promise<void> => {
  const { community, members, params, backdate } = sample;
  const saturday = nextSaturday(TZDate.tz(community.time_zone));

  /** `dayOffset` counts from next Saturday; the time is in the community's time zone. */
  const buildPeriod = (dayOffset: number, time: string, durationHours: number) => {
    const [hours, minutes] = time.split(':').map(Number);
    const day = addDays(saturday, dayOffset);
    const start = set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
    return {
      starts_at: start.toISOString(),
      ends_at: addHours(start, durationHours).toISOString(),
    };
  };

  const gardenId = await seedCommittee(sample, 'Garden committee', [
    'denise',
    'priya',
    'walter',
    'samir',
  ]);
  const hallId = await seedCommittee(sample, 'Hall committee', ['tom', 'ana', 'lukasz']);

  const repairCafeId = await seedEvent(sample, {
    author: 'tom',
    body: {
      title: 'Repair café',
      type: 'event',
      description: 'Bring the toaster, the wobbly chair or the coat with no buttons.',
      location: 'Riverside Hall',
      committee_id: hallId,
      ...buildPeriod(0, '14:00', 3),
    },
    answers: { yes: ['walter', 'lukasz', 'tom', 'priya', 'mei'] },
  });
  await backdate(
    `UPDATE events SET starts_at = starts_at - $2::interval, ends_at = ends_at - $2::interval,
      created_at = created_at - $2::interval
    WHERE id = $1`,
    [repairCafeId, '21 days'],
  );

  await seedEvent(sample, {
    author: 'denise',
    body: {
      title: 'Members’ meeting',
      type: 'meeting',
      description: 'The year in hours, plans for the summer, and anything you would like to raise.',
      location: 'Library, room 2',
      ...buildPeriod(26, '19:00', 2),
    },
  });

  const supperId = await seedEvent(sample, {
    author: 'tom',
    body: {
      title: 'Supper for the hall roof',
      type: 'fundraiser',
      description:
        'Ana is cooking paella for sixty, and Tom’s beginners play their first concert. Every pound goes to mending the roof before next winter.',
      location: 'Riverside Hall',
      committee_id: hallId,
      goal_amount: '2000',
      donation_url: 'https://example.org/riverside-hall-roof',
      ...buildPeriod(14, '18:30', 3),
    },
    answers: { yes: ['tom', 'ana', 'lukasz', 'mei'], maybe: ['samir'] },
    donations: [
      { amount: '500', note: 'Gift from Quay Street Bakery' },
      { amount: '187.50', note: 'Raffle at the repair café' },
      { amount: '552.50', note: 'Supper tickets so far' },
    ],
  });
  await backdate(
    `UPDATE donations d SET created_at = d.created_at - ranked.age_rank * interval '3 days'
    FROM (SELECT id, row_number() OVER (ORDER BY created_at DESC) AS age_rank
      FROM donations WHERE event_id = $1) ranked
    WHERE d.id = ranked.id`,
    [supperId],
  );

  await seedEvent(sample, {
    author: 'denise',
    body: {
      title: 'Spring planting day',
      type: 'event',
      description:
        'The new beds are ready for beans, onions and sweet peas. Bring gloves if you have them. There are sitting-down jobs too, and soup at noon.',
      location: 'Mill Lane plots',
      committee_id: gardenId,
      ...buildPeriod(7, '10:00', 3),
    },
    answers: {
      yes: ['denise', 'priya', 'tom', 'walter', 'ana', 'samir'],
      maybe: ['mei'],
      no: ['lukasz'],
    },
  });

  await members.mei.call(eventRoutes.proposeEvent, {
    params,
    body: {
      title: 'Lantern walk along the quay',
      type: 'event',
      description: 'We make paper lanterns with the children, then walk to the bridge at dusk.',
      location: 'Quay Street steps',
      ...buildPeriod(36, '17:00', 2),
    },
  });
};
