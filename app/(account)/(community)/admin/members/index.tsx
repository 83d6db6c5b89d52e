import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const AdminMembersRoute = () => {
  const { AdminMembersScreen } = useAccountScreens();
  return <AdminMembersScreen />;
};

export default AdminMembersRoute;
