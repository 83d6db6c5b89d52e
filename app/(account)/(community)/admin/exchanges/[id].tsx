import { useLocalSearchParams } from 'expo-router';
import { ExchangeScreen } from '@/components/admin/ExchangeScreen';

const ExchangeRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExchangeScreen exchangeId={id} />;
};

export default ExchangeRoute;
