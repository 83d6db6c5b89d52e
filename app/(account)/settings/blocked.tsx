import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const BlockedMembersRoute = () => {
  const { BlockedMembersScreen } = useAccountScreens();
  return <BlockedMembersScreen />;
};

export default BlockedMembersRoute;
