import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const AdminLogRoute = () => {
  const { AdminLogScreen } = useAccountScreens();
  return <AdminLogScreen />;
};

export default AdminLogRoute;
