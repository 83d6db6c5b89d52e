import type { AttentionItem } from '@hourkin/domain/api/admin';
import type { Href } from 'expo-router';
import { getFirstName } from '@/lib/format/names';
import { i18n } from '@/lib/i18n';
import { getSubjectHref } from '@/lib/links';

/** Undefined for an addressed request, which only its two parties can open. */
export const getAttentionHref = ({ subject_type, id, title }: AttentionItem): Href | undefined => {
  if (subject_type === 'request' && title === null) return undefined;
  return subject_type === 'member' ? `/admin/members/${id}` : getSubjectHref(subject_type, id);
};

/** The link to what resolves `item`. Null for a missing review, which is entered in a sheet. */
export const getResolutionLink = (item: AttentionItem): { label: string; href?: Href } | null => {
  const { kind, member, other_member } = item;
  switch (kind) {
    case 'review_missing':
      return null;
    case 'report':
    case 'request_unfilled':
    case 'event_proposed':
      return { label: i18n.t(`admin.attention.actions.${kind}`), href: getAttentionHref(item) };
    case 'newcomer_inactive':
      return {
        label: i18n.t('admin.attention.actions.ask', { name: getFirstName(member.display_name) }),
        href: `/requests/new?to=${member.id}`,
      };
    case 'request_overdue':
    case 'hours_disputed':
    case 'work_cancelled': {
      const { id, display_name } = other_member ?? member;
      return {
        label: i18n.t('admin.attention.actions.contact', { name: getFirstName(display_name) }),
        href: `/admin/members/${id}`,
      };
    }
  }
};
