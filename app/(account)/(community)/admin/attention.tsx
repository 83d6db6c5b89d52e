import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const AttentionRoute = () => {
  const { AttentionScreen } = useAccountScreens();
  return <AttentionScreen />;
};

export default AttentionRoute;
