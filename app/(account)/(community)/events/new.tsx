import { useLocalSearchParams } from 'expo-router';
import { NewEventScreen } from '@/components/events/NewEventScreen';

const NewEventRoute = () => {
  const { committee, date } = useLocalSearchParams<{ committee?: string; date?: string }>();
  return <NewEventScreen committeeId={committee} date={date} />;
};

export default NewEventRoute;
