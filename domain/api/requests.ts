import * as v from 'valibot';
import {
  CalendarDateSchema,
  ConfirmedDurationSchema,
  createOptionalTextSchema,
  DescriptionSchema,
  DurationSchema,
  IdSchema,
  InstantSchema,
  PlaceSchema,
  SearchSchema,
  SkillSchema,
  TitleSchema,
} from '../fields';
import { DESCRIPTION_MAX_LENGTH } from '../limits';
import { REQUEST_STATUSES } from '../requestTransitions';
import { messageKey } from '../validation';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { ReviewInputSchema, ReviewSchema } from './reviews';
import { defineRoute } from './route';

const RequestSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  requester_id: v.string(),
  volunteer_id: v.nullable(v.string()),
  addressee_id: v.nullable(v.string()),
  requester: MemberSummarySchema,
  volunteer: v.nullable(MemberSummarySchema),
  addressee: v.nullable(MemberSummarySchema),
  title: v.string(),
  description: v.string(),
  category: SkillSchema,
  est_minutes: v.number(),
  actual_minutes: v.nullable(v.number()),
  credited_minutes: v.pipe(
    v.nullable(v.number()),
    v.description('Set once the request is closed. Corrections are subtracted.'),
  ),
  due_at: v.pipe(
    v.nullable(v.string()),
    v.description('An instant, a bare YYYY-MM-DD date, or null when flexible.'),
  ),
  place: v.nullable(v.string()),
  private_details: v.pipe(
    v.nullable(v.string()),
    v.description('Null for everyone but the requester and the current volunteer.'),
  ),
  status: v.picklist(REQUEST_STATUSES),
  revision: v.pipe(v.number(), v.description('Increases with each edit and transition.')),
  worked_on: v.nullable(v.string()),
  created_at: v.string(),
  edited_at: v.nullable(v.string()),
  declined_at: v.nullable(v.string()),
  accepted_at: v.nullable(v.string()),
  started_at: v.nullable(v.string()),
  completed_at: v.nullable(v.string()),
  closed_at: v.nullable(v.string()),
  cancelled_at: v.nullable(v.string()),
  requester_has_reviewed: v.boolean(),
  volunteer_has_reviewed: v.boolean(),
  reviews: v.array(ReviewSchema),
  unread_message_count: v.number(),
});
export type HelpRequest = v.InferOutput<typeof RequestSchema>;

/** The fields that the requester writes. */
export const RequestFieldsSchema = v.object({
  title: TitleSchema,
  description: DescriptionSchema,
  category: SkillSchema,
  est_minutes: DurationSchema,
  due_at: v.nullish(v.union([CalendarDateSchema, InstantSchema], messageKey('date'))),
  place: PlaceSchema,
  private_details: createOptionalTextSchema(DESCRIPTION_MAX_LENGTH),
});

const RequestFilterSchema = v.picklist(['open', 'mine', 'accepted', 'waiting']);
export type RequestFilter = v.InferOutput<typeof RequestFilterSchema>;

const RevisionQuerySchema = v.object({
  expected_revision: v.optional(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.description('The `revision` that the caller saw. The write answers 409 if it differs.'),
      v.transform(Number),
      v.integer(messageKey('integer')),
    ),
  ),
});

const requestResult = {
  access: 'member',
  output: RequestSchema,
  resource: 'request',
  topics: ['request'],
} as const;

const requestRead = {
  ...requestResult,
  method: 'GET',
  topics: ['request', 'message', 'wallet', 'member'],
} as const;

const requestTransition = { ...requestResult, method: 'POST', query: RevisionQuerySchema } as const;

/** A route that performs a transition and takes no body. */
export type RequestTransitionRoute = typeof requestTransition & {
  path: `/requests/:id/${'publish' | 'decline' | 'accept' | 'start' | 'unassign' | 'withdraw' | 'cancel'}`;
  summary: string;
};

export const requestRoutes = {
  listRequests: defineRoute({
    ...requestRead,
    path: '/communities/:id/requests',
    summary: 'List requests, newest first. `waiting` lists those where it is the caller’s turn',
    query: v.object({
      ...PageQuerySchema.entries,
      filter: v.optional(RequestFilterSchema, 'open'),
      search: SearchSchema,
      category: v.optional(SkillSchema),
    }),
    output: createPageSchema(RequestSchema),
  }),
  getRequest: defineRoute({
    ...requestRead,
    path: '/requests/:id',
    summary: 'Get a request, with the reviews that the caller may see',
  }),
  getRequestIcs: defineRoute({
    method: 'GET',
    path: '/requests/:id/ics',
    summary: 'Get a dated request as an iCalendar file',
    access: 'member',
    responseType: 'text/calendar',
  }),
  createRequest: defineRoute({
    ...requestResult,
    method: 'POST',
    path: '/communities/:id/requests',
    summary: 'Ask the community for help, or only the member `addressee_id`',
    body: v.object({
      ...RequestFieldsSchema.entries,
      description: v.optional(DescriptionSchema, ''),
      addressee_id: v.nullish(IdSchema),
    }),
    status: 201,
  }),
  updateRequest: defineRoute({
    ...requestResult,
    method: 'PATCH',
    path: '/requests/:id',
    summary: 'Edit an open request, or the time and place of an accepted one',
    body: v.partial(RequestFieldsSchema),
  }),
  publishRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/publish',
    summary: 'Open a request that was addressed to one member to the whole community',
  }),
  declineRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/decline',
    summary: 'Decline a request that is addressed to the caller',
  }),
  acceptRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/accept',
    summary: 'Become the volunteer',
  }),
  startRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/start',
    summary: 'Record that the work has started, after which the volunteer cannot be unassigned',
  }),
  unassignRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/unassign',
    summary: 'Reopen the request, as its requester',
  }),
  withdrawRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/withdraw',
    summary: 'Reopen the request, as its volunteer',
  }),
  cancelRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/cancel',
    summary: 'Cancel an open or accepted request',
  }),
  completeRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/complete',
    summary: 'Log the hours worked. Sent again before the requester reviews, it corrects them',
    body: v.object({ actual_minutes: DurationSchema, worked_on: v.optional(CalendarDateSchema) }),
    topics: ['request', 'wallet'],
  }),
  reviewRequest: defineRoute({
    ...requestTransition,
    path: '/requests/:id/review',
    summary: 'Write or edit a review. The second review closes the request and credits the hours',
    body: v.object({
      ...ReviewInputSchema.entries,
      confirmed_minutes: v.nullish(ConfirmedDurationSchema),
    }),
    topics: ['request', 'wallet', 'member'],
  }),
};
