import { useLocalSearchParams } from 'expo-router';
import { EditEventScreen } from '@/components/events/EditEventScreen';
import { EventLoader } from '@/components/events/EventLoader';

const EditEventRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventLoader eventId={id}>{(event) => <EditEventScreen event={event} />}</EventLoader>;
};

export default EditEventRoute;
