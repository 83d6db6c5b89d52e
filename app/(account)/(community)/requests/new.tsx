import { useLocalSearchParams } from 'expo-router';
import { NewRequestScreen } from '@/components/requests/NewRequestScreen';
import { RequestLoader } from '@/components/requests/RequestLoader';

const NewRequestRoute = () => {
  const { to, copy } = useLocalSearchParams<{ to?: string; copy?: string }>();
  if (!copy) return <NewRequestScreen key={to} addresseeId={to} />;
  return (
    <RequestLoader requestId={copy}>
      {(request) => <NewRequestScreen original={request} />}
    </RequestLoader>
  );
};

export default NewRequestRoute;
