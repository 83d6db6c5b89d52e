import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const InboxRoute = () => {
  const { InboxScreen } = useAccountScreens();
  return <InboxScreen />;
};

export default InboxRoute;
