import type { MemberSummary, Page, PageQuery } from '@hourkin/domain/api/common';
import { serializeMember, type MemberSummaryRow } from '../communities/memberSummary';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { publishChange } from '../live/messages';
import { buildNotBlockedSql } from '../moderation/blockChecks';
import { PostEntity, PostThanksEntity } from './entities';
import { lockUnhiddenPost, requireReadablePost } from './guards';

export const setThanks = async (
  context: MemberContext,
  postId: string,
  hasThanked: boolean,
): Promise<void> => {
  await lockUnhiddenPost(context, postId);
  const thanks = { post_id: postId, user_id: context.userId };
  if (hasThanked === (await context.db.existsBy(PostThanksEntity, thanks))) return;

  if (hasThanked) await context.db.insert(PostThanksEntity, thanks);
  else await context.db.delete(PostThanksEntity, thanks);
  await publishChange(context, 'post', postId);
};

const selectThanksPage = defineQuery<MemberSummaryRow & { created_at: string }>(`
  SELECT u.id, u.display_name, u.avatar_key, t.created_at
  FROM post_thanks t JOIN users u ON u.id = t.user_id
  WHERE t.post_id = $1 AND ${buildNotBlockedSql('$2', 't.user_id')}
    AND (t.created_at, t.user_id) < ($3, $4)
  ORDER BY t.created_at DESC, t.user_id DESC LIMIT $5`);

export const listThanks = async (
  context: MemberContext,
  postId: string,
  query: PageQuery,
): Promise<Page<MemberSummary>> => {
  requireReadablePost(context, await context.db.findOneBy(PostEntity, { id: postId }));
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectThanksPage(context.db, [postId, context.userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeMember(context, row));
};
