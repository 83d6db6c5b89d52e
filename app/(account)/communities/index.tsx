export { CommunityPickerScreen as default } from '@/components/communities/CommunityPickerScreen';
