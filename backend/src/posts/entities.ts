import type { Achievement } from '@hourkin/domain/api/posts';
import type { BadgeCode } from '@hourkin/domain/badges';
import type { PostType } from '@hourkin/domain/posts';
import { EntitySchema } from 'typeorm';
import {
  defineArrayColumn,
  defineColumn,
  defineNullableColumn,
  definePrimaryColumn,
} from '../db/columns';

export type AchievementFacts = Pick<
  Achievement,
  'minutes' | 'neighbour_count' | 'first_worked_on' | 'skill'
>;

export interface PostRow {
  id: string;
  community_id: string;
  author_id: string;
  type: PostType;
  body: string;
  mention_ids: string[];
  notified_ids: string[];
  committee_id: string | null;
  event_id: string | null;
  celebrated_id: string | null;
  badge_code: BadgeCode | null;
  request_id: string | null;
  achievement_facts: AchievementFacts | null;
  hidden: boolean;
  pinned_at: Date | null;
  created_at: Date;
  edited_at: Date | null;
}

export const PostEntity = new EntitySchema<PostRow>({
  name: 'posts',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    author_id: defineColumn('uuid'),
    type: defineColumn('text'),
    body: defineColumn('text'),
    mention_ids: defineArrayColumn('uuid'),
    notified_ids: defineArrayColumn('uuid'),
    committee_id: defineNullableColumn('uuid'),
    event_id: defineNullableColumn('uuid'),
    celebrated_id: defineNullableColumn('uuid'),
    badge_code: defineNullableColumn('text'),
    request_id: defineNullableColumn('uuid'),
    achievement_facts: defineNullableColumn('jsonb'),
    hidden: defineColumn('boolean'),
    pinned_at: defineNullableColumn('timestamptz'),
    created_at: defineColumn('timestamptz'),
    edited_at: defineNullableColumn('timestamptz'),
  },
});

export interface AttachmentRow {
  id: string;
  post_id: string;
  storage_key: string;
  sort_index: number;
  description: string | null;
}

export const AttachmentEntity = new EntitySchema<AttachmentRow>({
  name: 'attachments',
  columns: {
    id: definePrimaryColumn('uuid'),
    post_id: defineColumn('uuid'),
    storage_key: defineColumn('text'),
    sort_index: defineColumn('integer'),
    description: defineNullableColumn('text'),
  },
});

export interface ReplyRow {
  id: string;
  community_id: string;
  post_id: string;
  author_id: string;
  body: string;
  created_at: Date;
}

export const ReplyEntity = new EntitySchema<ReplyRow>({
  name: 'replies',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    post_id: defineColumn('uuid'),
    author_id: defineColumn('uuid'),
    body: defineColumn('text'),
    created_at: defineColumn('timestamptz'),
  },
});

export interface PostThanksRow {
  post_id: string;
  user_id: string;
}

export const PostThanksEntity = new EntitySchema<PostThanksRow>({
  name: 'post_thanks',
  columns: {
    post_id: definePrimaryColumn('uuid'),
    user_id: definePrimaryColumn('uuid'),
  },
});

export const postEntities = [PostEntity, AttachmentEntity, ReplyEntity, PostThanksEntity];
