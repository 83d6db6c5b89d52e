import { committeeRoutes } from '@hourkin/domain/api/committees';
import { eventRoutes } from '@hourkin/domain/api/events';
import { postRoutes } from '@hourkin/domain/api/posts';
import { requestRoutes } from '@hourkin/domain/api/requests';
import type { UserClient } from '../apiClient';
import { createIllustration, createPdf, uploadFile } from '../files';
import type { SampleCommunity } from './community';
import { SAMPLE_POSTS, type SamplePost } from './posts/feed';

const uploadAttachments = (author: UserClient, { images = [], document }: SamplePost) =>
  Promise.all([
    ...images.map(async ([name, description]) => ({
      ...(await uploadFile(author, await createIllustration(name))),
      description,
    })),
    ...(document ? [uploadFile(author, createPdf(document))] : []),
  ]);

/** Looks up the ids of the committee, event and request that `post` names. */
const findReferences = async ({ members, params }: SampleCommunity, post: SamplePost) => {
  const { call } = members[post.author];
  const committees = post.committeeName
    ? await call(committeeRoutes.listCommittees, { params })
    : null;
  const events = post.eventTitle ? await call(eventRoutes.listEvents, { params }) : null;
  const requests = post.requestTitle
    ? await call(requestRoutes.listRequests, { params, query: { filter: 'mine' } })
    : null;
  return {
    committee_id: committees?.items.find(({ name }) => name === post.committeeName)?.id,
    event_id: events?.items.find(({ title }) => title === post.eventTitle)?.id,
    request_id: requests?.items.find(({ title }) => title === post.requestTitle)?.id,
  };
};

/** Moves a post and its notifications `$2` hours back, with a reply every 12 minutes after it. */
const BACKDATE_SQL = `
  WITH post AS (
    UPDATE posts SET created_at = now() - $2 * interval '1 hour' WHERE id = $1 RETURNING created_at
  ), updated_notifications AS (
    UPDATE notifications SET created_at = post.created_at,
      read_at = CASE WHEN $2 > 48 THEN post.created_at END
    FROM post WHERE subject_id = $1
  )
  UPDATE replies SET created_at = post.created_at + ranked.reply_number * interval '12 minutes'
  FROM post, (
    SELECT id, row_number() OVER (ORDER BY created_at) AS reply_number
    FROM replies WHERE post_id = $1) ranked
  WHERE replies.id = ranked.id`;

const seedPost = async (sample: SampleCommunity, post: SamplePost): Promise<void> => {
  const { members } = sample;
  const author = members[post.author];
  const { id } = await author.call(postRoutes.createPost, {
    params: sample.params,
    body: {
      ...(await findReferences(sample, post)),
      body: post.body,
      badge_code: post.badgeCode,
      attachments: await uploadAttachments(author, post),
      mentions: post.mentions?.map((name) => ({
        user_id: members[name].id,
        display_name: members[name].user.display_name,
      })),
    },
  });

  const params = { id };
  for (const name of post.thankedBy ?? []) {
    await members[name].call(postRoutes.setThanks, { params, body: { has_thanked: true } });
  }
  for (const [name, body] of post.replies ?? []) {
    await members[name].call(postRoutes.createReply, { params, body: { body } });
  }
  if (post.moderation) await members.denise.call(postRoutes[post.moderation], { params });
  await sample.backdate(BACKDATE_SQL, [id, post.hoursAgo]);
};

export const seedPosts = async (sample: SampleCommunity): Promise<void> => {
  for (const post of SAMPLE_POSTS) await seedPost(sample, post);
};
