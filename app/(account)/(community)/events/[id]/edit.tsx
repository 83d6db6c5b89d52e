import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const EditEventRoute = () => {
  const { EditEventScreen, EventLoader } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventLoader eventId={id}>{(event) => <EditEventScreen event={event} />}</EventLoader>;
};

export default EditEventRoute;
