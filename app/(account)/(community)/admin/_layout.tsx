import { AdminGuard } from '@/components/admin/AdminGuard';
import { ScreenStack } from '@/components/navigation/ScreenStack';

const AdminLayout = () => (
  <AdminGuard>
    <ScreenStack />
  </AdminGuard>
);

export default AdminLayout;
