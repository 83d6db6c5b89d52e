export { JoinCommunityScreen as default } from '@/components/communities/JoinCommunityScreen';
