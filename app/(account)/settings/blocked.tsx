export { BlockedMembersScreen as default } from '@/components/moderation/BlockedMembersScreen';
