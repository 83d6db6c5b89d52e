import { AdminGuard } from '@/components/admin/AdminGuard';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const AdminLayout = () => (
  <AdminGuard>
    <ScreenStack screenLayout={renderLocalizedScreen} />
  </AdminGuard>
);

export default AdminLayout;
