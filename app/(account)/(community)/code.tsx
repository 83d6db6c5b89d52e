import { useLocalSearchParams } from 'expo-router';
import { CodeScreen } from '@/components/communities/CodeScreen';

const CodeRoute = () => {
  const { created } = useLocalSearchParams<{ created?: string }>();
  return <CodeScreen isNewCommunity={created === 'true'} />;
};

export default CodeRoute;
