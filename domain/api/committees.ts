import * as v from 'valibot';
import { IdSchema, NameSchema } from '../fields';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { defineRoute } from './route';

const CommitteeSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  name: v.string(),
  chair_id: v.nullable(v.string()),
  chair: v.nullable(MemberSummarySchema),
  member_count: v.number(),
  first_members: v.array(MemberSummarySchema),
  is_member: v.boolean(),
  upcoming_event_count: v.number(),
  created_at: v.string(),
});
export type Committee = v.InferOutput<typeof CommitteeSchema>;

const CommitteeMemberSchema = v.object({
  id: v.pipe(v.string(), v.description('Equal to `user_id`.')),
  committee_id: v.string(),
  user_id: v.string(),
  member: MemberSummarySchema,
});
export type CommitteeMember = v.InferOutput<typeof CommitteeMemberSchema>;

const committeeResult = {
  output: CommitteeSchema,
  resource: 'committee',
  topics: ['committee'],
} as const;
const committeeRead = {
  ...committeeResult,
  method: 'GET',
  access: 'member',
  topics: ['committee', 'event', 'member'],
} as const;

export const committeeRoutes = {
  listCommittees: defineRoute({
    ...committeeRead,
    path: '/communities/:id/committees',
    summary: 'List committees by name',
    query: PageQuerySchema,
    output: createPageSchema(CommitteeSchema),
  }),
  getCommittee: defineRoute({
    ...committeeRead,
    path: '/committees/:id',
    summary: 'Get a committee',
  }),
  createCommittee: defineRoute({
    ...committeeResult,
    method: 'POST',
    path: '/communities/:id/committees',
    summary: 'Create a committee',
    access: 'admin',
    body: v.object({ name: NameSchema }),
    status: 201,
  }),
  updateCommittee: defineRoute({
    ...committeeResult,
    method: 'PATCH',
    path: '/committees/:id',
    summary: 'Rename a committee or set its chair, who becomes a member of it',
    access: 'admin',
    body: v.object({ name: v.optional(NameSchema), chair_id: v.nullish(IdSchema) }),
    topics: ['committee', 'post'],
  }),
  deleteCommittee: defineRoute({
    method: 'DELETE',
    path: '/committees/:id',
    summary: 'Delete a committee. Its events and posts are kept',
    access: 'admin',
    resource: 'committee',
    topics: ['committee', 'post'],
  }),
  listCommitteeMembers: defineRoute({
    method: 'GET',
    path: '/committees/:id/members',
    summary: "List a committee's members by name",
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(CommitteeMemberSchema),
    topics: ['committee', 'member'],
  }),
  addCommitteeMember: defineRoute({
    ...committeeResult,
    method: 'POST',
    path: '/committees/:id/members',
    summary: 'Add a member to a committee',
    access: 'admin',
    body: v.object({ user_id: IdSchema }),
  }),
  removeCommitteeMember: defineRoute({
    ...committeeResult,
    method: 'DELETE',
    path: '/committees/:id/members/:user_id',
    summary: 'Leave a committee or, as an admin, remove any of its members',
    access: 'member',
  }),
};
