import { useLocalSearchParams } from 'expo-router';
import { EventDetailScreen } from '@/components/events/EventDetailScreen';
import { EventLoader } from '@/components/events/EventLoader';

const EventRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EventLoader eventId={id}>
      {(event, query) => <EventDetailScreen event={event} query={query} />}
    </EventLoader>
  );
};

export default EventRoute;
