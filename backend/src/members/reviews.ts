import type { Page, PageQuery } from '@hourkin/domain/api/common';
import type { Review } from '@hourkin/domain/api/reviews';
import { isActiveMember } from '../communities/queries';
import type { MemberContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { ApiError } from '../errors';
import { REVIEW_COLUMNS_SQL, serializeReview, type ReviewViewRow } from '../reviews/serialization';

const selectReviewPage = defineQuery<ReviewViewRow>(`
  SELECT ${REVIEW_COLUMNS_SQL} FROM reviews review
  WHERE review.community_id = $1 AND review.to_id = $2 AND review.is_published
    AND (review.created_at, review.id) < ($3, $4)
  ORDER BY review.created_at DESC, review.id DESC LIMIT $5`);

export const listMemberReviews = async (
  context: MemberContext,
  userId: string,
  query: PageQuery,
): Promise<Page<Review>> => {
  if (context.role !== 'admin' && !(await isActiveMember(context, userId))) {
    throw new ApiError(404, 'not_found');
  }
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectReviewPage(context.db, [context.communityId, userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, (row) => serializeReview(context, row));
};
