export { StatementScreen as default } from '@/components/profile/StatementScreen';
