import type { Committee } from '@hourkin/domain/api/committees';
import type { CommunityEvent } from '@hourkin/domain/api/events';
import { acceptsRsvps } from '@hourkin/domain/events';
import { PAGE_MAX_LIMIT } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { CommitteeCard } from '@/components/committees/CommitteeCard';
import { CommitteesEmptyState } from '@/components/committees/CommitteesEmptyState';
import { CommitteesTile } from '@/components/committees/CommitteesTile';
import { NewCommitteeButton } from '@/components/committees/NewCommitteeButton';
import { ListScreen } from '@/components/navigation/ListScreen';
import { BalanceTile } from '@/components/profile/BalanceTile';
import { Callout } from '@/components/ui/Callout';
import { FilterChips } from '@/components/ui/FilterChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';
import { useEventList } from '@/hooks/events/useEventList';
import { useMonthSelection } from '@/hooks/events/useMonthSelection';
import { filterEventsByDay } from '@/lib/eventDays';
import { EventCard } from './EventCard';
import { EventsEmptyState } from './EventsEmptyState';
import { MonthOverview } from './MonthOverview';
import { NewEventButton } from './NewEventButton';
import { NextEventTile } from './NextEventTile';
import { ProposalsCallout } from './ProposalsCallout';

export const EVENT_VIEWS = ['upcoming', 'month', 'past', 'committees'] as const;
type EventView = (typeof EVENT_VIEWS)[number];

interface EventsScreenProps {
  view: EventView;
  /** Ignored unless it is a committee of the current community. */
  committeeId: string | undefined;
  onViewChange: (view: EventView) => void;
  onCommitteeChange: (committeeId: string | undefined) => void;
}

const ALL_COMMITTEES = 'all';

export const EventsScreen = ({
  view,
  committeeId,
  onViewChange,
  onCommitteeChange,
}: EventsScreenProps) => {
  const { t } = useTranslation();
  const monthSelection = useMonthSelection();
  const selectedDay = view === 'month' ? monthSelection.selectedDay : null;

  const committeesQuery = useCommitteeList();
  const committees = committeesQuery.data ?? [];
  const selectedCommitteeId = committees.find(({ id }) => id === committeeId)?.id;

  const getEventFilter = () => {
    if (view === 'committees') return null;
    const period =
      view === 'month'
        ? { filter: 'all' as const, limit: PAGE_MAX_LIMIT, ...monthSelection.range }
        : { filter: view };
    return { ...period, committee_id: selectedCommitteeId };
  };
  const eventsQuery = useEventList(getEventFilter());
  const events = eventsQuery.data;
  const listedEvents = events && selectedDay ? filterEventsByDay(events, selectedDay) : events;
  const nextEventId = view === 'upcoming' ? events?.find(acceptsRsvps)?.id : undefined;

  const renderEmptyState = () => {
    if (view === 'committees') return <CommitteesEmptyState />;
    if (view !== 'month')
      return <EventsEmptyState period={view} committeeId={selectedCommitteeId} />;
    const message = t(selectedDay ? 'events.month.emptyDay' : 'events.month.emptyMonth');
    return <Callout tone="brand" icon="calendar-clear-outline" message={message} />;
  };

  // One list serves every view, so that the segmented control keeps keyboard focus.
  return (
    <ListScreen<CommunityEvent | Committee>
      kind="tab"
      title={t('navigation.tabs.events')}
      query={view === 'committees' ? committeesQuery : { ...eventsQuery, data: listedEvents }}
      getItemType={(item) => ('starts_at' in item ? 'event' : 'committee')}
      renderItem={({ item }) =>
        'starts_at' in item ? (
          <EventCard event={item} hasActions={item.id === nextEventId} />
        ) : (
          <CommitteeCard committee={item} />
        )
      }
      header={
        <>
          <SegmentedControl
            label={t('events.views.label')}
            options={EVENT_VIEWS.map((value) => ({ value, label: t(`events.views.${value}`) }))}
            value={view}
            onChange={onViewChange}
          />
          {view !== 'committees' && committees.length > 0 && (
            <FilterChips
              label={t('events.filter.label')}
              options={[
                { value: ALL_COMMITTEES, label: t('events.filter.all') },
                ...committees.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={selectedCommitteeId ?? ALL_COMMITTEES}
              onChange={(value) => onCommitteeChange(value === ALL_COMMITTEES ? undefined : value)}
            />
          )}
          {view === 'upcoming' && <ProposalsCallout />}
          {view === 'month' && <MonthOverview selection={monthSelection} events={events ?? []} />}
        </>
      }
      empty={renderEmptyState()}
      sideColumn={
        <>
          <BalanceTile />
          {view === 'committees' ? <NextEventTile /> : <CommitteesTile committees={committees} />}
        </>
      }
      floatingAction={
        view === 'committees' ? (
          <NewCommitteeButton />
        ) : (
          <NewEventButton committeeId={selectedCommitteeId} date={selectedDay} />
        )
      }
    />
  );
};
