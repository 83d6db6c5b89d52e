import { useLocalSearchParams, useRouter } from 'expo-router';
import { EVENT_VIEWS, EventsScreen } from '@/components/events/EventsScreen';

const EventsRoute = () => {
  const router = useRouter();
  const params = useLocalSearchParams<{ view?: string; committee?: string }>();
  return (
    <EventsScreen
      view={EVENT_VIEWS.find((view) => view === params.view) ?? 'upcoming'}
      committeeId={params.committee}
      onViewChange={(view) => router.setParams({ view })}
      onCommitteeChange={(committee) => router.setParams({ committee })}
    />
  );
};

export default EventsRoute;
