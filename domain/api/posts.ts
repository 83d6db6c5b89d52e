import * as v from 'valibot';
import { BADGE_CODES } from '../badges';
import {
  createRequiredTextSchema,
  createTextSchema,
  IdSchema,
  NameSchema,
  SkillSchema,
} from '../fields';
import { POST_MAX_LENGTH, POST_MAX_MENTIONS, POST_TYPES, REPLY_MAX_LENGTH } from '../posts';
import { messageKey } from '../validation';
import { createPageSchema, MemberSummarySchema, PageQuerySchema } from './common';
import { EventSchema } from './events';
import { AttachmentInputsSchema, AttachmentSchema } from './media';
import { defineRoute } from './route';

const BadgeCodeSchema = v.picklist(BADGE_CODES, messageKey('choice'));

/** A badge, or one closed request when `badge_code` is null. */
const AchievementSchema = v.object({
  badge_code: v.nullable(BadgeCodeSchema),
  member: MemberSummarySchema,
  is_own: v.pipe(v.boolean(), v.description('True when `member` is the author of the post.')),
  is_member_deleted: v.boolean(),
  is_revoked: v.pipe(v.boolean(), v.description('A correction has since removed the badge.')),
  minutes: v.number(),
  neighbour_count: v.number(),
  first_worked_on: v.nullable(v.string()),
  skill: v.nullable(SkillSchema),
});
export type Achievement = v.InferOutput<typeof AchievementSchema>;

const MentionSchema = v.object({
  user_id: v.string(),
  display_name: v.string(),
  offset: v.pipe(v.number(), v.description('The index of the "@" in `body`, in UTF-16 units.')),
});

const PostSchema = v.object({
  id: v.string(),
  community_id: v.string(),
  author_id: v.string(),
  author: MemberSummarySchema,
  type: v.picklist(POST_TYPES),
  body: v.string(),
  mentions: v.array(MentionSchema),
  attachments: v.array(AttachmentSchema),
  committee_id: v.nullable(v.string()),
  committee_name: v.nullable(v.string()),
  event_id: v.nullable(v.string()),
  event: v.nullable(EventSchema),
  achievement: v.nullable(AchievementSchema),
  hidden: v.boolean(),
  is_pinned: v.boolean(),
  reply_count: v.number(),
  thanks_count: v.number(),
  has_thanked: v.boolean(),
  created_at: v.string(),
  edited_at: v.nullable(v.string()),
});
export type Post = v.InferOutput<typeof PostSchema>;

const ReplySchema = v.object({
  id: v.string(),
  community_id: v.string(),
  post_id: v.string(),
  author_id: v.string(),
  author: MemberSummarySchema,
  body: v.string(),
  created_at: v.string(),
});
export type Reply = v.InferOutput<typeof ReplySchema>;

/** `member_id` is the holder of `badge_code`, and defaults to the caller. */
const AchievementClaimSchema = v.object({
  badge_code: v.optional(BadgeCodeSchema),
  member_id: v.optional(IdSchema),
  request_id: v.optional(IdSchema),
});
export type AchievementClaim = v.InferOutput<typeof AchievementClaimSchema>;

/** What a post is about. It decides the post's type, and cannot be edited. */
export const PostSubjectSchema = v.object({
  ...AchievementClaimSchema.entries,
  event_id: v.optional(IdSchema),
});
export type PostSubject = v.InferOutput<typeof PostSubjectSchema>;

export const PostBodySchema = createTextSchema(POST_MAX_LENGTH);

const MentionTargetsSchema = v.pipe(
  v.array(v.object({ user_id: IdSchema, display_name: NameSchema })),
  v.maxLength(POST_MAX_MENTIONS, messageKey('too_many')),
  v.description('One entry for each "@display_name" in `body`, in order.'),
);

const NewPostSchema = v.pipe(
  v.object({
    ...PostSubjectSchema.entries,
    body: v.optional(PostBodySchema, ''),
    mentions: v.optional(MentionTargetsSchema, []),
    attachments: v.optional(AttachmentInputsSchema, []),
    committee_id: v.nullish(IdSchema, null),
  }),
  v.check(
    (post) => [post.event_id, post.badge_code, post.request_id].filter(Boolean).length <= 1,
    messageKey('invalid'),
  ),
);

const PostChangesSchema = v.object({
  body: v.optional(PostBodySchema),
  mentions: v.optional(MentionTargetsSchema),
  attachments: v.optional(AttachmentInputsSchema),
  committee_id: v.nullish(IdSchema),
});

/** A post embeds its event, its committee's name, and the names of members. */
const postRead = {
  method: 'GET',
  access: 'member',
  resource: 'post',
  topics: ['post', 'event', 'committee', 'member'],
} as const;

const postList = { ...postRead, query: PageQuerySchema, output: createPageSchema(PostSchema) };

const postWrite = {
  method: 'POST',
  access: 'member',
  output: PostSchema,
  resource: 'post',
  topics: ['post'],
} as const;

const adminWrite = { ...postWrite, access: 'admin' } as const;

export const postRoutes = {
  listPosts: defineRoute({
    ...postList,
    path: '/communities/:id/posts',
    summary: 'List the feed, newest first, without hidden posts and those of blocked members',
    query: v.object({
      ...PageQuerySchema.entries,
      type: v.optional(v.picklist(POST_TYPES, messageKey('choice'))),
      committee_id: v.optional(IdSchema),
    }),
  }),
  listPinnedPosts: defineRoute({
    ...postList,
    path: '/communities/:id/pinned-posts',
    summary: 'List the pinned posts, newest first',
  }),
  listHiddenPosts: defineRoute({
    ...postList,
    path: '/communities/:id/hidden-posts',
    summary: 'List the hidden posts, newest first',
    access: 'admin',
  }),
  getPost: defineRoute({
    ...postRead,
    path: '/posts/:id',
    summary: 'Get a post. A hidden one is visible to its author and the admins only',
    output: PostSchema,
  }),
  previewAchievement: defineRoute({
    method: 'GET',
    path: '/communities/:id/achievement-preview',
    summary: 'Get the achievement that a post with these fields would show',
    access: 'member',
    query: AchievementClaimSchema,
    output: AchievementSchema,
    topics: ['wallet'],
  }),
  createPost: defineRoute({
    ...postWrite,
    path: '/communities/:id/posts',
    summary: 'Publish a message, or a post about one of `event_id`, `badge_code` and `request_id`',
    body: NewPostSchema,
    status: 201,
  }),
  updatePost: defineRoute({
    ...postWrite,
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Edit the caller's post. `attachments` replaces its files",
    body: PostChangesSchema,
  }),
  deletePost: defineRoute({
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Delete the caller's post with its files and replies",
    access: 'member',
    resource: 'post',
    topics: ['post'],
  }),
  setThanks: defineRoute({
    ...postWrite,
    path: '/posts/:id/thanks',
    summary: "Give or take back the caller's thanks",
    body: v.object({ has_thanked: v.boolean() }),
  }),
  listThanks: defineRoute({
    method: 'GET',
    path: '/posts/:id/thanks',
    summary: 'List the members who said thanks, latest first, without blocked members',
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(MemberSummarySchema),
    topics: ['post', 'member'],
  }),
  hidePost: defineRoute({
    ...adminWrite,
    path: '/posts/:id/hide',
    summary: 'Hide and unpin a post. Its author is notified',
  }),
  unhidePost: defineRoute({ ...adminWrite, path: '/posts/:id/unhide', summary: 'Unhide a post' }),
  pinPost: defineRoute({ ...adminWrite, path: '/posts/:id/pin', summary: 'Pin a post' }),
  unpinPost: defineRoute({ ...adminWrite, path: '/posts/:id/unpin', summary: 'Unpin a post' }),
  listReplies: defineRoute({
    method: 'GET',
    path: '/posts/:id/replies',
    summary: 'List the replies, oldest first, without those of blocked members',
    access: 'member',
    query: PageQuerySchema,
    output: createPageSchema(ReplySchema),
    resource: 'reply',
    topics: ['reply', 'member'],
  }),
  createReply: defineRoute({
    method: 'POST',
    path: '/posts/:id/replies',
    summary: 'Reply to a post. Its author and the celebrated member are notified',
    access: 'member',
    body: v.object({ body: createRequiredTextSchema(REPLY_MAX_LENGTH) }),
    output: ReplySchema,
    status: 201,
    resource: 'reply',
    topics: ['reply', 'post'],
  }),
  deleteReply: defineRoute({
    method: 'DELETE',
    path: '/replies/:id',
    summary: 'Delete a reply, as its author or an admin',
    access: 'member',
    resource: 'reply',
    topics: ['reply', 'post'],
  }),
};
