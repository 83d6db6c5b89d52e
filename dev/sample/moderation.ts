import { adminRoutes } from '@hourkin/domain/api/admin';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { postRoutes } from '@hourkin/domain/api/posts';
import { DURATION_STEP_MINUTES } from '@hourkin/domain/limits';
import { addMember, type UserClient } from '../apiClient';
import type { SampleCommunity } from './community';

/** Spreads the entries over the past weeks and keeps their order. */
const BACKDATE_ADMIN_LOG_SQL = `
  UPDATE admin_log_entries entry SET created_at = created_at - interval '23 hours 49 minutes' * (
    SELECT count(*) FROM admin_log_entries
    WHERE community_id = $1 AND created_at > entry.created_at)
  WHERE community_id = $1`;

const addPastMember = async (sample: SampleCommunity, displayName: string, age: string) => {
  const member = await addMember(sample.serverUrl, sample.community, {
    display_name: displayName,
    email: `${displayName.toLowerCase().replace(' ', '.')}@example.org`,
  });
  await sample.backdate(
    'UPDATE memberships SET joined_at = joined_at - $2::interval WHERE user_id = $1',
    [member.id, age],
  );
  return member;
};

const createPastPost = async (
  { params, backdate }: SampleCommunity,
  author: UserClient,
  { body, age }: { body: string; age: string },
) => {
  const post = await author.call(postRoutes.createPost, { params, body: { body } });
  await backdate('UPDATE posts SET created_at = created_at - $2::interval WHERE id = $1', [
    post.id,
    age,
  ]);
  return post;
};

const seedRemovedMember = async (sample: SampleCommunity): Promise<void> => {
  const { denise, ana } = sample.members;
  const advertiser = await addPastMember(sample, 'Rob Sallow', '24 days');
  const post = await createPastPost(sample, advertiser, {
    body: 'DRIVEWAYS and ROOFS cleaned. Cash up front, this week only. Knocking on Mill Lane tomorrow!',
    age: '23 days',
  });

  const params = { ...sample.params, user_id: advertiser.id };
  await ana.call(moderationRoutes.blockMember, { params });
  await denise.call(postRoutes.hidePost, { params: { id: post.id } });
  await denise.call(membershipRoutes.updateMember, { params, body: { status: 'removed' } });
};

const seedReportedNewcomer = async (sample: SampleCommunity): Promise<void> => {
  const newcomer = await addPastMember(sample, 'Grace Bennett', '38 days');
  const post = await createPastPost(sample, newcomer, {
    body: 'The couple at 14 Quay Street are away until the end of the month, if anyone wants to keep an eye on the house.',
    age: '9 days',
  });
  await sample.members.mei.call(moderationRoutes.createReport, {
    params: sample.params,
    body: {
      subject_type: 'post',
      subject_id: post.id,
      reason: 'privacy',
      note: 'Kindly meant, I am sure, but it tells everyone which house is empty.',
    },
  });
};

const seedCorrection = async ({ members, params }: SampleCommunity): Promise<void> => {
  const { denise, samir } = members;
  const { items } = await denise.call(adminRoutes.listMemberExchanges, {
    params: { ...params, user_id: samir.id },
  });
  const exchange = items.findLast(
    ({ subject_type, giver }) => subject_type === 'request' && giver.id !== samir.id,
  );
  if (!exchange) throw new Error('The sample has no closed request whose requester is samir');

  await denise.call(adminRoutes.correctCredit, {
    params: { ...params, exchange_id: exchange.id },
    body: {
      minutes: exchange.minutes - DURATION_STEP_MINUTES,
      note: 'Both agree that the tea break should not count.',
    },
  });
};

export const seedModeration = async (sample: SampleCommunity): Promise<void> => {
  await seedRemovedMember(sample);
  await seedReportedNewcomer(sample);
  await seedCorrection(sample);

  const formerMember = await addPastMember(sample, 'Joan Whitfield', '150 days');
  await formerMember.call(membershipRoutes.leaveCommunity, { params: sample.params });
  await sample.backdate(BACKDATE_ADMIN_LOG_SQL, [sample.community.id]);
};
