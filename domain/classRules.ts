export const OFFER_STATUSES = ['open', 'full', 'held', 'cancelled'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const MIN_SEATS = 1;
export const MAX_SEATS = 50;

const MINUTE_MS = 60_000;
const START_GRACE_PERIOD_MINUTES = 15;

/** The fields that the rules read. A locked database row and an API resource both provide them. */
export interface ClassState {
  status: OfferStatus;
  teacher_id: string;
  starts_at: Date | string;
  settled_at: Date | string | null;
  participants: readonly { member_id: string; attended: boolean }[];
  reviews: readonly { from_id: string }[];
}

/** A `participant` has a seat. `member` is anyone else in the community. */
export const getClassRole = (
  offer: ClassState,
  userId: string,
): 'teacher' | 'participant' | 'member' => {
  if (offer.teacher_id === userId) return 'teacher';
  return offer.participants.some((seat) => seat.member_id === userId) ? 'participant' : 'member';
};

/** Neither held nor cancelled. */
export const isScheduled = ({ status }: Pick<ClassState, 'status'>): boolean =>
  status === 'open' || status === 'full';

/** The participants whom the teacher has ticked. */
export const getAttendeeIds = (offer: ClassState): string[] =>
  offer.participants.filter((seat) => seat.attended).map((seat) => seat.member_id);

export const getClassEnd = (offer: { starts_at: Date | string; minutes: number }): Date =>
  new Date(new Date(offer.starts_at).getTime() + offer.minutes * MINUTE_MS);

/** A class may be entered shortly after it began, so that those in the room can still join. */
export const isAllowedStart = (startsAt: Date, now: Date): boolean =>
  now.getTime() - startsAt.getTime() <= START_GRACE_PERIOD_MINUTES * MINUTE_MS;

export const getSeatStatus = (seats: number, participantCount: number): OfferStatus =>
  participantCount >= seats ? 'full' : 'open';

const REFUSAL_CONDITIONS = {
  is_teacher: (offer, userId) => getClassRole(offer, userId) === 'teacher',
  not_teacher: (offer, userId) => getClassRole(offer, userId) !== 'teacher',
  already_joined: (offer, userId) => getClassRole(offer, userId) === 'participant',
  not_joined: (offer, userId) => getClassRole(offer, userId) !== 'participant',
  not_attendee: (offer, userId) => !getAttendeeIds(offer).includes(userId),
  already_reviewed: (offer, userId) => offer.reviews.some((review) => review.from_id === userId),
  full: (offer) => offer.status === 'full',
  cancelled: (offer) => offer.status === 'cancelled',
  held: (offer) => offer.status === 'held',
  not_held: (offer) => offer.status !== 'held',
  settled: (offer) => offer.settled_at !== null,
  started: (offer, _userId, now) => new Date(offer.starts_at) <= now,
  not_started: (offer, _userId, now) => new Date(offer.starts_at) > now,
} satisfies Record<string, (offer: ClassState, userId: string, now: Date) => boolean>;
export type ClassRefusal = keyof typeof REFUSAL_CONDITIONS;

/** What refuses each action, in the order checked. It drives the server's checks and the buttons. */
const REFUSALS_BY_ACTION = {
  edit: ['not_teacher', 'cancelled', 'held'],
  cancel: ['not_teacher', 'cancelled', 'held'],
  join: ['is_teacher', 'cancelled', 'held', 'already_joined', 'full'],
  leave: ['not_joined', 'cancelled', 'held', 'started'],
  hold: ['not_teacher', 'cancelled', 'settled', 'not_started'],
  review: ['not_joined', 'cancelled', 'not_held', 'not_attendee', 'already_reviewed'],
} satisfies Record<string, ClassRefusal[]>;
export type ClassAction = keyof typeof REFUSALS_BY_ACTION;

/** Returns undefined when `userId` may perform `action` at the time `now`. */
export const getClassRefusal = (
  offer: ClassState,
  action: ClassAction,
  userId: string,
  now: Date,
): ClassRefusal | undefined =>
  REFUSALS_BY_ACTION[action].find((refusal) => REFUSAL_CONDITIONS[refusal](offer, userId, now));

/** What `userId` is to a class, and may do with it, at the time `now`. */
export const getClassViewer = (offer: ClassState, userId: string, now: Date) => ({
  role: getClassRole(offer, userId),
  isAttendee: getAttendeeIds(offer).includes(userId),
  hasClassStarted: REFUSAL_CONDITIONS.started(offer, userId, now),
  isAllowed: (action: ClassAction): boolean => !getClassRefusal(offer, action, userId, now),
});
export type ClassViewer = ReturnType<typeof getClassViewer>;
