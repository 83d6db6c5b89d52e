import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const CodeRoute = () => {
  const { CodeScreen } = useAccountScreens();
  const { created } = useLocalSearchParams<{ created?: string }>();
  return <CodeScreen isNewCommunity={created === 'true'} />;
};

export default CodeRoute;
