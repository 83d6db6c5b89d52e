import type { MemberSummary } from '@hourkin/domain/api/common';
import type { UserRow } from '../auth/entities';
import type { RequestContext } from '../context';
import { getTranslator } from '../i18n';
import { signAvatarUrl } from '../media/fileUrls';

export type MemberSummaryRow = Pick<UserRow, 'id' | 'display_name' | 'avatar_key'>;

/** A SQL expression that selects the MemberSummaryRow of `userIdSql`, or NULL for a NULL id. */
export const buildMemberSummarySql = (userIdSql: string): string => `(
  SELECT json_build_object(
    'id', summary.id, 'display_name', summary.display_name, 'avatar_key', summary.avatar_key)
  FROM users summary WHERE summary.id = ${userIdSql})`;

export const serializeMember = (context: RequestContext, row: MemberSummaryRow): MemberSummary => ({
  id: row.id,
  display_name: row.display_name ?? getTranslator(context.language)('communities.formerMember'),
  avatar_url: signAvatarUrl(context.settings, row.avatar_key),
});
