import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ExchangeRoute = () => {
  const { ExchangeScreen } = useAccountScreens();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExchangeScreen exchangeId={id} />;
};

export default ExchangeRoute;
