import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const AdminRoute = () => {
  const { AdminScreen } = useAccountScreens();
  return <AdminScreen />;
};

export default AdminRoute;
