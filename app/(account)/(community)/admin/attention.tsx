export { AttentionScreen as default } from '@/components/admin/AttentionScreen';
