import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceLoader } from '@/components/navigation/ResourceLoader';
import { useQuery } from '@/hooks/useQuery';
import type { QueryState } from '@/lib/api/queryState';

interface EventLoaderProps {
  eventId: string;
  children: (event: CommunityEvent, query: QueryState<CommunityEvent>) => ReactNode;
}

export const EventLoader = ({ eventId, children }: EventLoaderProps) => {
  const { t } = useTranslation();
  const query = useQuery(eventRoutes.getEvent, { params: { id: eventId } });
  return (
    <ResourceLoader query={query} title={t('events.types.event')} fallbackHref="/events">
      {(event) => children(event, query)}
    </ResourceLoader>
  );
};
