import type { Review } from '@hourkin/domain/api/reviews';
import {
  buildMemberSummarySql,
  serializeMember,
  type MemberSummaryRow,
} from '../communities/memberSummary';
import type { RequestContext } from '../context';

export type ReviewViewRow = Omit<Review, 'author'> & { author: MemberSummaryRow };

/** The columns of a ReviewViewRow, for a query that aliases `reviews` as `review`. */
export const REVIEW_COLUMNS_SQL = `
  review.id, review.subject_type, review.subject_id, review.from_id, review.to_id, review.stars,
  review.comment, review.confirmed_minutes, review.created_at,
  review.entered_by IS NOT NULL AS entered_by_admin,
  ${buildMemberSummarySql('review.from_id')} AS author`;

/** A SQL expression for a subject's ReviewViewRow array: published reviews and the viewer's own. */
export const buildVisibleReviewsSql = (subjectIdSql: string, viewerIdSql: string): string => `(
  SELECT coalesce(json_agg(visible ORDER BY visible.created_at), '[]') FROM (
    SELECT ${REVIEW_COLUMNS_SQL} FROM reviews review
    WHERE review.subject_id = ${subjectIdSql}
      AND (review.is_published OR review.from_id = ${viewerIdSql})
  ) visible)`;

export const serializeReview = (context: RequestContext, row: ReviewViewRow): Review => ({
  ...row,
  author: serializeMember(context, row.author),
  created_at: new Date(row.created_at).toISOString(),
});
