import type { MemberSummary } from '@hourkin/domain/api/common';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';

/** Returns a function that unblocks a member and announces it. It rejects on failure. */
export const useUnblockMember = () => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const unblockMember = useCommand(moderationRoutes.unblockMember);

  return async ({ id, display_name }: MemberSummary): Promise<void> => {
    await unblockMember({ params: { user_id: id } });
    showToast({ message: t('moderation.unblock.done', { name: display_name }), tone: 'success' });
  };
};
