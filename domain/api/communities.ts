import * as v from 'valibot';
import {
  CurrencySchema,
  DescriptionSchema,
  NameSchema,
  TimeZoneSchema,
  TypedCodeSchema,
} from '../fields';
import { COMMUNITY_NAME_MIN_LENGTH } from '../limits';
import { messageKey } from '../validation';
import { createPageSchema, PageQuerySchema } from './common';
import { defineRoute } from './route';

export const DEFAULT_TIME_ZONE = 'UTC';
export const DEFAULT_CURRENCY = 'USD';

export const RoleSchema = v.picklist(['member', 'admin']);
export type Role = v.InferOutput<typeof RoleSchema>;

export const MembershipStatusSchema = v.picklist(['active', 'removed']);
export type MembershipStatus = v.InferOutput<typeof MembershipStatusSchema>;

export const CommunitySchema = v.object({
  id: v.string(),
  name: v.string(),
  description: v.string(),
  logo_url: v.nullable(v.string()),
  join_code: v.optional(v.pipe(v.string(), v.description('Present for admins only.'))),
  join_url: v.optional(v.pipe(v.string(), v.description('Present for admins only.'))),
  time_zone: v.string(),
  currency: v.string(),
  created_by: v.string(),
  owner_id: v.string(),
  created_at: v.string(),
  member_count: v.number(),
  role: RoleSchema,
  joined_at: v.string(),
});
export type Community = v.InferOutput<typeof CommunitySchema>;

const InvitationSchema = v.object({
  ...v.pick(CommunitySchema, ['id', 'name', 'description', 'logo_url', 'member_count']).entries,
  is_member: v.boolean(),
});
/** What the holder of a joining code sees of its community before joining. */
export type Invitation = v.InferOutput<typeof InvitationSchema>;

const CommunityNameSchema = v.pipe(
  NameSchema,
  v.minCodePoints(COMMUNITY_NAME_MIN_LENGTH, messageKey('too_short')),
);

const communityResult = {
  output: CommunitySchema,
  resource: 'community',
  topics: ['community'],
} as const;

export const communityRoutes = {
  listCommunities: defineRoute({
    method: 'GET',
    path: '/communities',
    summary: "List the caller's communities, oldest membership first",
    access: 'user',
    query: PageQuerySchema,
    ...communityResult,
    output: createPageSchema(CommunitySchema),
  }),
  createCommunity: defineRoute({
    method: 'POST',
    path: '/communities',
    summary: 'Create a community that the caller owns',
    access: 'user',
    body: v.object({
      name: CommunityNameSchema,
      description: v.optional(DescriptionSchema, ''),
      time_zone: v.optional(TimeZoneSchema, DEFAULT_TIME_ZONE),
      currency: v.optional(CurrencySchema, DEFAULT_CURRENCY),
    }),
    status: 201,
    ...communityResult,
  }),
  joinCommunity: defineRoute({
    method: 'POST',
    path: '/communities/join',
    summary: 'Join with a code. Case, spaces and hyphens are ignored',
    access: 'user',
    body: v.object({ code: TypedCodeSchema }),
    ...communityResult,
  }),
  getInvitation: defineRoute({
    method: 'GET',
    path: '/invitation',
    summary: 'Describe the community of a joining code. A wrong code counts as a wrong join',
    access: 'user',
    query: v.object({ code: TypedCodeSchema }),
    output: InvitationSchema,
    topics: ['community'],
  }),
  getCommunity: defineRoute({
    method: 'GET',
    path: '/communities/:id',
    summary: 'Get a community',
    access: 'member',
    ...communityResult,
    topics: ['community', 'member'],
  }),
  updateCommunity: defineRoute({
    method: 'PATCH',
    path: '/communities/:id',
    summary: "Change a community's details",
    access: 'admin',
    body: v.partial(
      v.object({
        name: CommunityNameSchema,
        description: DescriptionSchema,
        time_zone: TimeZoneSchema,
        currency: CurrencySchema,
      }),
    ),
    ...communityResult,
  }),
  regenerateJoinCode: defineRoute({
    method: 'POST',
    path: '/communities/:id/regenerate-code',
    summary: 'Replace the joining code',
    access: 'admin',
    ...communityResult,
  }),
  getInvitationPdf: defineRoute({
    method: 'GET',
    path: '/communities/:id/invitation.pdf',
    summary: 'Download a printable invitation with the joining code and its QR code',
    access: 'admin',
    responseType: 'application/pdf',
  }),
  streamChanges: defineRoute({
    method: 'GET',
    path: '/communities/:id/stream',
    summary: 'Server-sent events; each `data` is `{kind, id}`',
    access: 'member',
    responseType: 'text/event-stream',
  }),
};
