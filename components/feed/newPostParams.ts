import { PostSubjectSchema } from '@hourkin/domain/api/posts';
import { FileKindSchema } from '@hourkin/domain/media';
import * as v from 'valibot';

export type NewPostParams = Partial<
  Record<'badge' | 'member' | 'request' | 'event' | 'committee' | 'pick', string>
>;

/** Converts the URL's query to NewPostScreen's props. An invalid subject or picker is omitted. */
export const parseNewPostParams = (params: NewPostParams) => {
  const { badge, member, request, event, committee, pick } = params;
  const subject = { badge_code: badge, member_id: member, request_id: request, event_id: event };
  return {
    subject: v.parse(v.fallback(PostSubjectSchema, {}), subject),
    committeeId: committee,
    initialPicker: v.is(FileKindSchema, pick) ? pick : undefined,
  };
};
