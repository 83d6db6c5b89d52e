import * as v from 'valibot';
import { CommentSchema, createOptionalTextSchema, IdSchema, InstantSchema } from '../fields';
import { TITLE_MAX_LENGTH } from '../limits';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { AmountSchema, EVENT_TYPES, EventChangesSchema, NewEventSchema } from './eventFields';
import { defineRoute } from './route';

const EVENT_STATUSES = ['proposed', 'declined', 'withdrawn', 'published', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];
const RsvpAnswerSchema = v.picklist(RSVP_ANSWERS);

export const EventSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  committee_id: v.nullable(v.string()),
  committee: v.nullable(
    v.object({ id: v.string(), name: v.string(), chair_id: v.nullable(v.string()) }),
  ),
  type: v.picklist(EVENT_TYPES),
  status: v.picklist(EVENT_STATUSES),
  title: v.string(),
  description: v.string(),
  starts_at: v.string(),
  ends_at: v.string(),
  location: v.nullable(v.string()),
  currency: v.string(),
  goal_amount: v.nullable(v.number()),
  raised_amount: v.number(),
  donation_url: v.nullable(v.string()),
  decline_note: v.nullable(v.string()),
  sequence: v.number(),
  created_by: v.string(),
  author: MemberSummarySchema,
  created_at: v.string(),
  rsvp_counts: v.object({ yes: v.number(), maybe: v.number(), no: v.number() }),
  first_attendees: v.array(MemberSummarySchema),
  my_answer: v.nullable(RsvpAnswerSchema),
});
export type CommunityEvent = v.InferOutput<typeof EventSchema>;

const RsvpSchema = v.object({
  id: v.pipe(v.string(), v.description('Equal to `user_id`.')),
  event_id: v.string(),
  user_id: v.string(),
  member: MemberSummarySchema,
  answer: RsvpAnswerSchema,
  answered_at: v.string(),
});
export type Rsvp = v.InferOutput<typeof RsvpSchema>;

const DonationSchema = v.object({
  id: v.string(),
  event_id: v.string(),
  amount: v.number(),
  note: v.nullable(v.string()),
  recorded_by: v.string(),
  recorder: MemberSummarySchema,
  created_at: v.string(),
});
export type Donation = v.InferOutput<typeof DonationSchema>;

const eventResult = {
  access: 'member',
  output: EventSchema,
  resource: 'event',
} as const;
/** An event embeds its committee and its community's currency. */
const eventRead = {
  ...eventResult,
  method: 'GET',
  topics: ['event', 'committee', 'community', 'member'],
} as const;
/** An event post embeds its event. */
const eventWrite = { ...eventResult, method: 'POST', topics: ['event', 'post'] } as const;

export const eventRoutes = {
  listEvents: defineRoute({
    ...eventRead,
    path: '/communities/:id/events',
    summary: 'List events by start, latest first for `past`; only those overlapping `from` to `to`',
    query: v.object({
      ...PageQuerySchema.entries,
      filter: v.optional(v.picklist(['upcoming', 'past', 'all', 'proposals']), 'upcoming'),
      committee_id: v.optional(IdSchema),
      from: v.optional(InstantSchema),
      to: v.optional(InstantSchema),
    }),
    output: createPageSchema(EventSchema),
  }),
  getEvent: defineRoute({ ...eventRead, path: '/events/:id', summary: 'Get an event' }),
  createEvent: defineRoute({
    ...eventWrite,
    path: '/communities/:id/events',
    summary: 'Publish an event, as an admin or as the chair of its committee',
    body: NewEventSchema,
    status: 201,
  }),
  proposeEvent: defineRoute({
    ...eventWrite,
    path: '/communities/:id/event-proposals',
    summary: 'Propose an event. Only its author and the admins see it until it is published',
    body: NewEventSchema,
    status: 201,
  }),
  updateEvent: defineRoute({
    ...eventWrite,
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Edit an event or a proposal. Members who answered yes or maybe are notified',
    body: EventChangesSchema,
  }),
  cancelEvent: defineRoute({
    ...eventWrite,
    path: '/events/:id/cancel',
    summary: 'Cancel an event. Members who answered yes or maybe are notified',
  }),
  publishProposal: defineRoute({
    ...eventWrite,
    path: '/events/:id/publish',
    summary: 'Publish a proposed event',
    access: 'admin',
  }),
  declineProposal: defineRoute({
    ...eventWrite,
    path: '/events/:id/decline',
    summary: 'Decline a proposed event, with an optional note to its author',
    access: 'admin',
    body: v.object({ note: CommentSchema }),
  }),
  withdrawProposal: defineRoute({
    ...eventWrite,
    path: '/events/:id/withdraw',
    summary: "Withdraw the caller's proposal",
  }),
  setRsvp: defineRoute({
    ...eventWrite,
    path: '/events/:id/rsvp',
    summary: "Set the caller's answer",
    body: v.object({ answer: RsvpAnswerSchema }),
  }),
  listRsvps: defineRoute({
    method: 'GET',
    path: '/events/:id/rsvps',
    summary: 'List the members who gave one answer, earliest first',
    access: 'member',
    query: v.object({ ...PageQuerySchema.entries, answer: v.optional(RsvpAnswerSchema, 'yes') }),
    output: createPageSchema(RsvpSchema),
    topics: ['event', 'member'],
  }),
  listDonations: defineRoute({
    method: 'GET',
    path: '/events/:id/donations',
    summary: "List a fundraiser's recorded amounts, newest first",
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(DonationSchema),
    topics: ['event', 'member'],
  }),
  recordDonation: defineRoute({
    ...eventWrite,
    path: '/events/:id/donations',
    summary: 'Record an amount raised, as an admin or the chair',
    body: v.object({ amount: AmountSchema, note: createOptionalTextSchema(TITLE_MAX_LENGTH) }),
    status: 201,
  }),
  deleteDonation: defineRoute({
    ...eventWrite,
    method: 'DELETE',
    path: '/events/:id/donations/:donation_id',
    summary: 'Delete a recorded amount, as an admin or the chair',
  }),
  getEventIcs: defineRoute({
    method: 'GET',
    path: '/events/:id/ics',
    summary: 'Get an event as an iCalendar file',
    access: 'member',
    responseType: 'text/calendar',
  }),
};
