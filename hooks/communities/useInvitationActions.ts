import { communityRoutes } from '@hourkin/domain/api/communities';
import { useTranslation } from 'react-i18next';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { saveRouteFile } from '@/lib/api/files';
import { copyText } from '@/lib/device/clipboard';
import { shareText } from '@/lib/device/share';

/** What an admin can do with the current community's joining code. */
export const useInvitationActions = () => {
  const { t } = useTranslation();
  const { id, name, join_code: code = '', join_url: url = '' } = useCurrentCommunity();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const regenerateJoinCode = useCommand(communityRoutes.regenerateJoinCode);

  const showSuccess = (message: string) => showToast({ message, tone: 'success' });
  const showDeviceError = () =>
    showToast({ message: t('communities.code.deviceError'), tone: 'error' });

  return {
    copyCode: () =>
      copyText(code).then(() => showSuccess(t('communities.code.copied')), showDeviceError),

    shareInvitation: () =>
      shareText(t('communities.code.shareText', { name, code, url })).then((result) => {
        if (result === 'copied') showSuccess(t('communities.code.invitationCopied'));
      }, showDeviceError),

    saveInvitationPdf: () =>
      saveRouteFile(
        communityRoutes.getInvitationPdf,
        { params: { id } },
        t('communities.code.fileName', { name }),
      ).catch(showErrorToast),

    regenerateCode: async () => {
      await regenerateJoinCode({ params: { id } });
      showSuccess(t('communities.code.regenerated'));
    },
  };
};
