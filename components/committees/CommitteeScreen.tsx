import {
  committeeRoutes,
  type Committee,
  type CommitteeMember,
} from '@hourkin/domain/api/committees';
import type { CommunityEvent } from '@hourkin/domain/api/events';
import type { Post } from '@hourkin/domain/api/posts';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '@/components/events/EventCard';
import { EventsEmptyState } from '@/components/events/EventsEmptyState';
import { NewEventButton } from '@/components/events/NewEventButton';
import { PostCard } from '@/components/feed/PostCard';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { ListScreen } from '@/components/navigation/ListScreen';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconLabel } from '@/components/ui/IconLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useEventList } from '@/hooks/events/useEventList';
import { usePostList } from '@/hooks/feed/usePostLists';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { AddCommitteeMemberButton } from './AddCommitteeMemberButton';
import { CommitteeMemberRow } from './CommitteeMemberRow';
import { CommitteeMenu } from './CommitteeMenu';
import { CommitteeOverview } from './CommitteeOverview';

export const COMMITTEE_VIEWS = ['events', 'posts', 'members'] as const;
type CommitteeView = (typeof COMMITTEE_VIEWS)[number];
type CommitteeItem = CommunityEvent | Post | CommitteeMember;

interface CommitteeScreenProps {
  committee: Committee;
  view: CommitteeView;
  onViewChange: (view: CommitteeView) => void;
}

const PERIODS = ['upcoming', 'past'] as const;

export const CommitteeScreen = ({ committee, view, onViewChange }: CommitteeScreenProps) => {
  const { t } = useTranslation();
  const { role } = useCurrentCommunity();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const { id } = committee;

  const eventsQuery = useEventList(view === 'events' ? { filter: period, committee_id: id } : null);
  const postsQuery = usePostList({ committee_id: id });
  const membersQuery = usePagedQuery(
    committeeRoutes.listCommitteeMembers,
    view === 'members' ? { params: { id }, query: { limit: PAGE_MAX_LIMIT } } : null,
  );

  const viewProps = {
    events: {
      query: eventsQuery,
      empty: <EventsEmptyState period={period} committeeId={id} />,
      floatingAction: <NewEventButton committeeId={id} />,
    },
    posts: {
      query: postsQuery,
      empty: {
        icon: 'chatbubbles-outline',
        title: t('committees.posts.emptyTitle'),
        message: t('committees.posts.emptyMessage'),
      },
      floatingAction: (
        <FloatingButton label={t('feed.newPost')} href={`/posts/new?committee=${id}`} />
      ),
    },
    members: {
      query: membersQuery,
      separator: 'divider',
      empty: {
        icon: 'person-add-outline',
        title: t('committees.members.empty.title'),
        message: t(`committees.members.empty.${role}`),
      },
      floatingAction: role === 'admin' && (
        <AddCommitteeMemberButton
          committeeId={id}
          currentMemberIds={membersQuery.data?.map(({ user_id }) => user_id)}
        />
      ),
    },
  } as const;

  const renderItem = ({ item }: { item: CommitteeItem }) => {
    if ('starts_at' in item) return <EventCard event={item} />;
    if ('body' in item) return <PostCard post={item} />;
    return <CommitteeMemberRow committee={committee} member={item.member} />;
  };

  return (
    <ListScreen<CommitteeItem>
      {...viewProps[view]}
      kind="detail"
      title={committee.name}
      eyebrow={<IconLabel icon="people-outline" label={t('committees.committee')} />}
      fallbackHref="/committees"
      headerAction={<CommitteeMenu committee={committee} />}
      getItemType={() => view}
      renderItem={renderItem}
      header={
        <>
          <CommitteeOverview committee={committee} />
          <SegmentedControl
            label={t('events.views.label')}
            options={COMMITTEE_VIEWS.map((value) => ({
              value,
              label: t(`committees.views.${value}`),
            }))}
            value={view}
            onChange={onViewChange}
          />
          {view === 'events' && (
            <FilterChips
              label={t('committees.views.events')}
              options={PERIODS.map((value) => ({ value, label: t(`events.views.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          )}
        </>
      }
    />
  );
};
