import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EventRoute = () => {
  const { EventDetailScreen, EventLoader } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EventLoader eventId={id}>
      {(event, query) => <EventDetailScreen event={event} query={query} />}
    </EventLoader>
  );
};

export default EventRoute;
