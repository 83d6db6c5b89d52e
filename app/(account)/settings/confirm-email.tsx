export { ConfirmEmailScreen as default } from '@/components/settings/ConfirmEmailScreen';
