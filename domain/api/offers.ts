import * as v from 'valibot';
import { MAX_SEATS, MIN_SEATS, OFFER_STATUSES } from '../classRules';
import {
  createIntegerSchema,
  DescriptionSchema,
  DurationSchema,
  IdSchema,
  InstantSchema,
  PlaceSchema,
  SkillSchema,
  TitleSchema,
} from '../fields';
import { SKILL_LEVELS } from '../skills';
import { messageKey } from '../validation';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { defineThreadRoutes } from './messages';
import { ReviewInputSchema, ReviewSchema } from './reviews';
import { defineRoute } from './route';

const OfferSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  teacher_id: v.string(),
  teacher: MemberSummarySchema,
  teacher_level: v.pipe(v.picklist(SKILL_LEVELS), v.description('In the skill of this class.')),
  teacher_rating: v.nullable(v.number()),
  title: v.string(),
  description: v.string(),
  skill: SkillSchema,
  seats: v.number(),
  seats_left: v.number(),
  minutes: v.pipe(v.number(), v.description('The duration, and the cost for each attendee.')),
  starts_at: v.string(),
  place: v.nullable(v.string()),
  status: v.picklist(OFFER_STATUSES),
  revision: v.pipe(v.number(), v.description('Rises with each edit and at cancellation.')),
  created_at: v.string(),
  held_at: v.nullable(v.string()),
  settled_at: v.nullable(v.string()),
  participants: v.array(
    v.object({ member_id: v.string(), member: MemberSummarySchema, attended: v.boolean() }),
  ),
  reviews: v.array(ReviewSchema),
  ledger_minutes: v.pipe(
    v.number(),
    v.description('The signed sum of the caller’s ledger rows for this class, with corrections.'),
  ),
  unread_message_count: v.number(),
});
export type Offer = v.InferOutput<typeof OfferSchema>;

/** The fields that the teacher writes. */
export const OfferFieldsSchema = v.object({
  title: TitleSchema,
  description: DescriptionSchema,
  skill: SkillSchema,
  seats: createIntegerSchema(MIN_SEATS, MAX_SEATS),
  minutes: DurationSchema,
  starts_at: InstantSchema,
  place: PlaceSchema,
});
export type OfferFields = v.InferOutput<typeof OfferFieldsSchema>;

const OfferFilterSchema = v.picklist(['upcoming', 'joined', 'teaching', 'waiting']);
export type OfferFilter = v.InferOutput<typeof OfferFilterSchema>;

const offerResult = { access: 'member', output: OfferSchema, resource: 'offer' } as const;
const offerRead = {
  ...offerResult,
  method: 'GET',
  topics: ['offer', 'message', 'wallet', 'member'],
} as const;
const offerWrite = { ...offerResult, method: 'POST', topics: ['offer'] } as const;

/** The thread of a class's teacher and participants. */
export const offerThreadRoutes = defineThreadRoutes('offers');

export const offerRoutes = {
  listOffers: defineRoute({
    ...offerRead,
    path: '/communities/:id/offers',
    summary:
      'List classes, the next one first. `waiting` lists those where it is the caller’s turn',
    query: v.object({
      ...PageQuerySchema.entries,
      filter: v.optional(OfferFilterSchema, 'upcoming'),
    }),
    output: createPageSchema(OfferSchema),
  }),
  getOffer: defineRoute({ ...offerRead, path: '/offers/:id', summary: 'Get a class' }),
  getOfferIcs: defineRoute({
    method: 'GET',
    path: '/offers/:id/ics',
    summary: 'Download a class as an iCalendar file',
    access: 'member',
    responseType: 'text/calendar',
  }),
  createOffer: defineRoute({
    ...offerWrite,
    path: '/communities/:id/offers',
    summary: 'Offer a class. It may have started up to 15 minutes ago',
    body: v.object({
      ...OfferFieldsSchema.entries,
      description: v.optional(DescriptionSchema, ''),
    }),
    status: 201,
  }),
  updateOffer: defineRoute({
    ...offerWrite,
    method: 'PATCH',
    path: '/offers/:id',
    summary: 'Edit a class. Its cost cannot rise, nor its seats drop, past what members joined for',
    body: v.partial(OfferFieldsSchema),
  }),
  cancelOffer: defineRoute({
    ...offerWrite,
    path: '/offers/:id/cancel',
    summary: 'Cancel a class that has not been held',
  }),
  joinOffer: defineRoute({
    ...offerWrite,
    path: '/offers/:id/join',
    summary: 'Take a seat',
    query: v.object({
      max_minutes: v.optional(
        v.pipe(
          v.union([v.string(), v.number()]),
          v.description('The cost that the caller saw. The write answers 409 if it is now higher.'),
          v.transform(Number),
          DurationSchema,
        ),
      ),
    }),
  }),
  leaveOffer: defineRoute({
    ...offerWrite,
    path: '/offers/:id/leave',
    summary: 'Give up a seat before the start',
  }),
  holdOffer: defineRoute({
    ...offerWrite,
    path: '/offers/:id/hold',
    summary: 'Record who attended. Sent again before the first review, it replaces the list',
    body: v.object({
      attendee_ids: v.pipe(
        v.array(IdSchema),
        v.minLength(1, messageKey('too_few')),
        v.maxLength(MAX_SEATS, messageKey('too_many')),
      ),
    }),
    topics: ['offer', 'wallet', 'notification'],
  }),
  reviewOffer: defineRoute({
    ...offerWrite,
    path: '/offers/:id/review',
    summary: 'Review the teacher, once. The first review credits and debits the hours',
    body: ReviewInputSchema,
    topics: ['offer', 'wallet', 'member', 'notification'],
  }),
  listOfferMessages: offerThreadRoutes.listMessages,
  sendOfferMessage: offerThreadRoutes.sendMessage,
  markOfferMessagesRead: offerThreadRoutes.markMessagesRead,
};
