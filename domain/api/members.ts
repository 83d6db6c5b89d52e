import * as v from 'valibot';
import { BADGE_CODES } from '../badges';
import { SearchSchema, SkillSchema } from '../fields';
import { SKILL_LEVELS } from '../skills';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { MembershipStatusSchema, RoleSchema } from './communities';
import { ReviewSchema } from './reviews';
import { defineRoute } from './route';

const PRIVATE_FIELD_DESCRIPTION = 'Present for admins, and on the caller’s own profile.';

/** `id` equals `user_id`, so a profile can be used wherever a MemberSummary is expected. */
export const MemberProfileSchema = v.object({
  ...MemberSummarySchema.entries,
  user_id: v.string(),
  community_id: v.string(),
  bio: v.string(),
  offered_skills: v.array(SkillSchema),
  role: RoleSchema,
  status: MembershipStatusSchema,
  has_left: v.boolean(),
  is_owner: v.boolean(),
  is_blocked: v.pipe(v.boolean(), v.description('True when the caller has blocked this member.')),
  joined_at: v.string(),
  given_minutes: v.number(),
  rating: v.nullable(v.number()),
  rating_count: v.number(),
  badges: v.array(v.object({ code: v.picklist(BADGE_CODES), earned_at: v.string() })),
  skills: v.array(
    v.object({ skill: SkillSchema, minutes: v.number(), level: v.picklist(SKILL_LEVELS) }),
  ),
  balance_minutes: v.optional(v.pipe(v.number(), v.description(PRIVATE_FIELD_DESCRIPTION))),
  email: v.optional(v.pipe(v.string(), v.description(PRIVATE_FIELD_DESCRIPTION))),
});
export type MemberProfile = v.InferOutput<typeof MemberProfileSchema>;

/** Only the parties of an exchange receive its `wallet` change. */
const PROFILE_TOPICS = ['member', 'wallet', 'request', 'offer'] as const;

// Profiles declare no `resource`: one user id has a different profile in each community.
export const memberRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/communities/:id/members',
    summary: 'List members by name. `search` matches a name or a skill; `removed` is for admins',
    access: 'member',
    query: v.object({
      ...PageQuerySchema.entries,
      search: SearchSchema,
      skill: v.optional(SkillSchema),
      role: v.optional(RoleSchema),
      status: v.optional(MembershipStatusSchema, 'active'),
    }),
    output: createPageSchema(MemberProfileSchema),
    topics: PROFILE_TOPICS,
  }),
  getMember: defineRoute({
    method: 'GET',
    path: '/communities/:id/members/:user_id',
    summary: "Get a member's profile in this community",
    access: 'member',
    output: MemberProfileSchema,
    topics: PROFILE_TOPICS,
  }),
  listMemberReviews: defineRoute({
    method: 'GET',
    path: '/communities/:id/members/:user_id/reviews',
    summary: 'List the published reviews that a member received, newest first',
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(ReviewSchema),
    topics: PROFILE_TOPICS,
  }),
};
