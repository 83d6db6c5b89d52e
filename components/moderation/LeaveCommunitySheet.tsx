import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useExitPreview } from '@/hooks/admin/useExitPreview';
import { useCommand } from '@/hooks/useCommand';
import { evictCommunity } from '@/lib/stores/communityCache';
import { ExitEffects } from './ExitEffects';
import { LastAdminSheet } from './LastAdminSheet';

/** Leaves the community of CurrentCommunityContext, then opens the community picker. */
export const LeaveCommunitySheet = ({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>) => {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, name } = useCurrentCommunity();
  const { showToast } = useToast();
  const previewQuery = useExitPreview(useCurrentUser().id);
  const leaveCommunity = useCommand(membershipRoutes.leaveCommunity);
  const isOnlyMember = previewQuery.data?.is_only_member ?? false;
  const needsSuccessor = !isOnlyMember && (previewQuery.data?.is_last_admin ?? false);
  const action = isOnlyMember ? 'close' : 'leave';

  const handleConfirm = async () => {
    await leaveCommunity({ params: { id } });
    evictCommunity(id);
    router.replace('/communities');
    showToast({ message: t(`moderation.${action}.done`, { name }), tone: 'success' });
  };

  return (
    <>
      <LastAdminSheet isOpen={isOpen && needsSuccessor} onClose={onClose} />
      <ConfirmSheet
        isOpen={isOpen && !needsSuccessor}
        onClose={onClose}
        title={t(`moderation.${action}.title`, { name })}
        message={t(`moderation.${action}.message`)}
        confirmLabel={t(`moderation.${action}.confirm`)}
        cancelLabel={t('moderation.leave.cancel')}
        isDestructive
        onConfirm={handleConfirm}
      >
        {!isOnlyMember && <ExitEffects query={previewQuery} />}
      </ConfirmSheet>
    </>
  );
};
