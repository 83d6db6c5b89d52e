export { AdminLogScreen as default } from '@/components/admin/AdminLogScreen';
