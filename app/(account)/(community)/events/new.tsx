import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const NewEventRoute = () => {
  const { NewEventScreen } = useAccountScreens();
  const { committee, date } = useLocalSearchParams<{ committee?: string; date?: string }>();
  return <NewEventScreen committeeId={committee} date={date} />;
};

export default NewEventRoute;
