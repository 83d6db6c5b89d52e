import type { PostSubject } from './api/posts';

export const POST_TYPES = ['message', 'achievement', 'event'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const POST_MAX_LENGTH = 2000;
export const POST_MAX_MENTIONS = 50;
export const REPLY_MAX_LENGTH = 1000;
export const MAX_PINNED_POSTS = 3;

export const getPostType = ({ event_id, badge_code, request_id }: PostSubject): PostType => {
  if (event_id) return 'event';
  return badge_code || request_id ? 'achievement' : 'message';
};

/** An achievement or an event is content in itself, so only a message can be empty. */
export const isPostEmpty = (type: PostType, body: string, attachmentCount: number): boolean =>
  type === 'message' && body === '' && attachmentCount === 0;
