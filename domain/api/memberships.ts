import * as v from 'valibot';
import { MemberSummarySchema } from './common';
import { MembershipStatusSchema, RoleSchema } from './communities';
import { MemberProfileSchema } from './members';
import { defineRoute } from './route';

const ExitPreviewSchema = v.object({
  counts: v.object({
    cancelled_requests: v.number(),
    reopened_requests: v.number(),
    cancelled_classes: v.number(),
    seats: v.number(),
    rsvps: v.number(),
    committees: v.number(),
    due_reviews: v.number(),
  }),
  balance_minutes: v.number(),
  is_last_admin: v.boolean(),
  is_only_member: v.pipe(v.boolean(), v.description('Leaving then closes the community.')),
  next_owner: v.pipe(
    v.nullable(MemberSummarySchema),
    v.description('The admin who inherits the community, when the member is its owner.'),
  ),
});
export type ExitPreview = v.InferOutput<typeof ExitPreviewSchema>;

const EXIT_TOPICS = [
  'member',
  'community',
  'request',
  'offer',
  'event',
  'committee',
  'notification',
] as const;

export const membershipRoutes = {
  updateMember: defineRoute({
    method: 'PATCH',
    path: '/communities/:id/members/:user_id',
    summary: 'Promote, demote, remove or restore a member',
    access: 'admin',
    body: v.partial(v.object({ role: RoleSchema, status: MembershipStatusSchema })),
    output: MemberProfileSchema,
    topics: EXIT_TOPICS,
  }),
  transferOwnership: defineRoute({
    method: 'POST',
    path: '/communities/:id/members/:user_id/make-owner',
    summary: 'Hand ownership on, as the owner. The previous owner remains an admin',
    access: 'admin',
    output: MemberProfileSchema,
    topics: ['member', 'community'],
  }),
  getExitPreview: defineRoute({
    method: 'GET',
    path: '/communities/:id/members/:user_id/exit-preview',
    summary: 'Count what removal or leaving would release. Only admins may ask about others',
    access: 'member',
    output: ExitPreviewSchema,
    topics: ['member', 'request', 'offer', 'event', 'committee', 'wallet'],
  }),
  leaveCommunity: defineRoute({
    method: 'POST',
    path: '/communities/:id/leave',
    summary: 'Leave, keeping the balance for a later rejoin. The only member closes the community',
    access: 'member',
    topics: ['community', 'notification'],
  }),
};
