import { communityRoutes } from '@hourkin/domain/api/communities';
import type { RouteBody } from '@hourkin/domain/api/route';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import type { LocalFile } from '@/lib/media/localFile';
import { saveLogo } from '@/lib/media/pictures';
import { useOpenCommunity } from './useOpenCommunity';

type CommunityDetails = RouteBody<typeof communityRoutes.createCommunity>;

/** Returns a function that creates a community and opens its Code screen. */
export const useCreateCommunity = () => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const createCommunity = useCommand(communityRoutes.createCommunity);
  const openCommunity = useOpenCommunity();
  const showLogoError = () =>
    showToast({ message: t('communities.create.logoFailed'), tone: 'error' });

  return async (details: CommunityDetails, logo: LocalFile | null): Promise<void> => {
    const community = await createCommunity({ body: details });
    // A failed logo must not fail the form: submitting it again would create a second community.
    if (logo) await saveLogo(community.id, logo).catch(showLogoError);
    openCommunity(community, '/code?created=true');
  };
};
