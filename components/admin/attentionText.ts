import type { AttentionItem } from '@hourkin/domain/api/admin';
import { ATTENTION_COUNT_LIMIT } from '@hourkin/domain/attention';
import { formatDate, formatShortDate } from '@/lib/format/dates';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { i18n } from '@/lib/i18n';

/** The server stops counting at its limit, so a larger count is a lower bound. */
export const formatAttentionCount = (count: number): string =>
  count < ATTENTION_COUNT_LIMIT
    ? String(count)
    : i18n.t('admin.attention.countAtLimit', { limit: ATTENTION_COUNT_LIMIT });

export const formatAttentionTitle = (item: AttentionItem): string => {
  if (item.reason) return i18n.t(`moderation.reasons.${item.reason}`);
  if (item.subject_type === 'member') return item.member.display_name;
  return item.title ?? i18n.t('admin.privateRequest');
};

const getDetailKey = ({ kind, subject_type, member, missing_reviewers }: AttentionItem) => {
  if (kind !== 'review_missing') return kind;
  if (subject_type === 'class') return 'attendee_review_missing';
  if (missing_reviewers.length > 1) return 'both_reviews_missing';
  const isRequesterLate = missing_reviewers[0]?.id === member.id;
  return isRequesterLate ? 'requester_review_missing' : 'volunteer_review_missing';
};

export const formatAttentionDetail = (item: AttentionItem): string =>
  i18n.t(`admin.attention.details.${getDetailKey(item)}`, {
    member: item.member.display_name,
    other: item.other_member?.display_name ?? '',
    date: item.due_at ? formatDate(item.due_at) : formatShortDate(item.occurred_at),
    logged: formatHoursWithUnit(item.logged_minutes ?? 0),
    confirmed: formatHoursWithUnit(item.confirmed_minutes ?? 0),
  });
