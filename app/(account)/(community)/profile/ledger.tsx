export { LedgerScreen as default } from '@/components/profile/LedgerScreen';
