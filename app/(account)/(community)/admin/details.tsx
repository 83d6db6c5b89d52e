export { CommunityDetailsScreen as default } from '@/components/admin/CommunityDetailsScreen';
