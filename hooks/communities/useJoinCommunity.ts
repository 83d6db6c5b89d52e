import { communityRoutes } from '@hourkin/domain/api/communities';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useOpenCommunity } from './useOpenCommunity';

/** Returns a function that joins the community of a code and opens it. */
export const useJoinCommunity = () => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const joinCommunity = useCommand(communityRoutes.joinCommunity);
  const openCommunity = useOpenCommunity();

  return async (code: string): Promise<void> => {
    const community = await joinCommunity({ body: { code } });
    showToast({
      message: t('communities.join.welcome', { name: community.name }),
      tone: 'success',
    });
    openCommunity(community);
  };
};
