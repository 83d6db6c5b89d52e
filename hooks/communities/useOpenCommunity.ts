import type { Community } from '@hourkin/domain/api/communities';
import { useRouter, type Href } from 'expo-router';
import { activateCommunity } from '@/lib/stores/communityCache';

export const useOpenCommunity = () => {
  const router = useRouter();
  return (community: Community, href: Href = '/feed'): void => {
    activateCommunity(community);
    // Unlike navigate, dismissTo reuses the community's navigator if it is already in the stack.
    router.dismissTo(href);
  };
};
