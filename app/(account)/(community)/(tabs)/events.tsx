import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EventsRoute = () => {
  const { EVENT_VIEWS, EventsScreen } = useAccountScreens();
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
