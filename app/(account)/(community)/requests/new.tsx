import { useLocalSearchParams } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const NewRequestRoute = () => {
  const { NewRequestScreen, RequestLoader } = useAccountScreens();
  const { to, copy } = useLocalSearchParams<{ to?: string; copy?: string }>();
  if (!copy) return <NewRequestScreen key={to} addresseeId={to} />;
  return (
    <RequestLoader requestId={copy}>
      {(request) => <NewRequestScreen original={request} />}
    </RequestLoader>
  );
};

export default NewRequestRoute;
