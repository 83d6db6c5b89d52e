import type { CommunityEvent } from '@hourkin/domain/api/events';
import { acceptsRsvps, isPublicStatus } from '@hourkin/domain/events';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getEventPostHref } from '@/lib/links';

interface EventLinksGroupProps {
  event: CommunityEvent;
}

const LEADING_SIZE = 38;

/** Links to the event's organizer and committee, and to a new post about it. */
export const EventLinksGroup = ({ event }: EventLinksGroupProps) => {
  const { t } = useTranslation();
  const { author, committee, status } = event;

  return (
    <RowGroup>
      <ListRow
        href={`/members/${author.id}`}
        leading={<Avatar member={author} size={LEADING_SIZE} />}
        title={author.display_name}
        subtitle={t(isPublicStatus(status) ? 'events.detail.organizer' : 'events.detail.proposer')}
        trailing={<Chevron />}
      />
      {committee && (
        <ListRow
          href={`/committees/${committee.id}`}
          leading={<IconBox icon="people-outline" size={LEADING_SIZE} />}
          title={committee.name}
          subtitle={t('events.detail.committeeHint')}
          trailing={<Chevron />}
        />
      )}
      {acceptsRsvps(event) && (
        <ListRow
          href={getEventPostHref(event.id)}
          leading={<IconBox icon="megaphone-outline" tone="accent" size={LEADING_SIZE} />}
          title={t('events.detail.post')}
          subtitle={t('events.detail.postHint')}
          trailing={<Chevron />}
        />
      )}
    </RowGroup>
  );
};
