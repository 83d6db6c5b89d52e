import type { Report, ReportSubjectType } from '@hourkin/domain/api/moderation';
import type { MemberContext } from '../context';
import { defineQuery } from '../db/query';
import { buildPostTextSql } from '../posts/mentions';
import { buildRequestVisibleSql } from '../requests/visibility';

type ReportedContent = NonNullable<Report['content']>;
type SubjectRow = Partial<ReportedContent> & { author_id: string; is_visible: boolean };

const EMPTY_CONTENT: ReportedContent = {
  title: null,
  text: null,
  stars: null,
  post_id: null,
  is_hidden: false,
  is_addressed: false,
  request_status: null,
};

/** $1 is the community's id and $2 is the subject's id. */
const defineSubjectQuery = (selectSql: string) =>
  defineQuery<SubjectRow>(`
    WITH viewer AS (SELECT $3::uuid AS id, $4::boolean AS is_admin) ${selectSql}`);

const IS_POST_VISIBLE_SQL = '(NOT p.hidden OR viewer.is_admin OR p.author_id = viewer.id)';

const SUBJECT_QUERIES = {
  post: defineSubjectQuery(`
    SELECT p.author_id, ${buildPostTextSql('p')} AS text, p.id AS post_id, p.hidden AS is_hidden,
      ${IS_POST_VISIBLE_SQL} AS is_visible
    FROM viewer, posts p WHERE p.community_id = $1 AND p.id = $2`),
  reply: defineSubjectQuery(`
    SELECT r.author_id, r.body AS text, r.post_id, ${IS_POST_VISIBLE_SQL} AS is_visible
    FROM viewer, replies r JOIN posts p ON p.id = r.post_id
    WHERE r.community_id = $1 AND r.id = $2`),
  request: defineSubjectQuery(`
    SELECT r.requester_id AS author_id, r.title, r.description AS text,
      r.addressee_id IS NOT NULL AS is_addressed, r.status AS request_status,
      ${buildRequestVisibleSql('r', 'viewer.id')} AS is_visible
    FROM viewer, requests r WHERE r.community_id = $1 AND r.id = $2`),
  review: defineSubjectQuery(`
    SELECT r.from_id AS author_id, r.comment AS text, r.stars, r.is_published AS is_visible
    FROM reviews r WHERE r.community_id = $1 AND r.id = $2`),
  member: defineSubjectQuery(`
    SELECT u.id AS author_id, u.bio AS text, m.status = 'active' OR viewer.is_admin AS is_visible
    FROM viewer, memberships m JOIN users u ON u.id = m.user_id
    WHERE m.community_id = $1 AND m.user_id = $2 AND u.deleted_at IS NULL`),
};

/** Returns null when the subject does not exist. Private details and threads are never read. */
export const findReportSubject = async (
  { db, communityId, userId, role }: MemberContext,
  subjectType: ReportSubjectType,
  subjectId: string,
) => {
  const selectSubject = SUBJECT_QUERIES[subjectType];
  const [row] = await selectSubject(db, [communityId, subjectId, userId, role === 'admin']);
  if (!row) return null;
  const { author_id, is_visible, ...content } = row;
  return { authorId: author_id, isVisible: is_visible, content: { ...EMPTY_CONTENT, ...content } };
};
