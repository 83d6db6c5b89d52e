export { HiddenPostsScreen as default } from '@/components/admin/HiddenPostsScreen';
