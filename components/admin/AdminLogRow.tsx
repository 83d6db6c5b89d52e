import type { AdminAction } from '@hourkin/domain/adminActions';
import type { AdminLogEntry } from '@hourkin/domain/api/admin';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { formatRelativeDateTime } from '@/lib/format/dates';

interface AdminLogRowProps {
  entry: AdminLogEntry;
}

const ACTIONS_BY_SUBJECT_PATH: Record<string, AdminAction[]> = {
  '/admin/members': [
    'ownership_transferred',
    'member_promoted',
    'member_demoted',
    'member_removed',
    'member_restored',
  ],
  '/admin/exchanges': ['credit_corrected'],
  '/admin/reports': ['report_resolved', 'review_comment_removed', 'request_cancelled'],
  '/posts': ['post_hidden', 'post_unhidden', 'post_pinned', 'post_unpinned', 'reply_deleted'],
  '/events': [
    'event_created',
    'event_updated',
    'event_cancelled',
    'proposal_published',
    'proposal_declined',
    'donation_recorded',
    'donation_deleted',
  ],
  '/committees': ['committee_created', 'committee_updated'],
};

const getSubjectHref = ({ action, subject_id }: AdminLogEntry): string | undefined => {
  const match = Object.entries(ACTIONS_BY_SUBJECT_PATH).find(([, actions]) =>
    actions.includes(action),
  );
  return match && `${match[0]}/${subject_id}`;
};

export const AdminLogRow = ({ entry }: AdminLogRowProps) => {
  const { t } = useTranslation();
  const { action, actor, member, title } = entry;
  const isOwnDemotion = action === 'member_demoted' && actor.id === member?.id;
  const time = formatRelativeDateTime(entry.created_at);
  const href = getSubjectHref(entry);

  return (
    <ListRow
      isCompact
      href={href}
      leading={<Avatar member={actor} />}
      title={t(`admin.log.actions.${isOwnDemotion ? 'stepped_down' : action}`, {
        actor: actor.display_name,
        member: member?.display_name ?? '',
      })}
      subtitle={title ? t('admin.log.titleAndTime', { title, time }) : time}
      trailing={href ? <Chevron /> : null}
    />
  );
};
