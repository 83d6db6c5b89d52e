import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const AdminLayout = () => {
  const { AdminGuard } = useAccountScreens();
  return (
    <AdminGuard>
      <ScreenStack screenLayout={renderLocalizedScreen} />
    </AdminGuard>
  );
};

export default AdminLayout;
