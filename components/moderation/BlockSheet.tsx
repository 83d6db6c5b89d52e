import type { MemberSummary } from '@hourkin/domain/api/common';
import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { SheetProps } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useUnblockMember } from '@/hooks/moderation/useUnblockMember';
import { useCommand } from '@/hooks/useCommand';

interface BlockSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** With `is_blocked`, as on a member's profile, the sheet unblocks instead. */
  member: MemberSummary & { is_blocked?: boolean };
  onBlocked?: () => void;
}

export const BlockSheet = ({ member, onBlocked, ...sheetProps }: BlockSheetProps) => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const { showToast } = useToast();
  const blockMember = useCommand(moderationRoutes.blockMember);
  const unblockMember = useUnblockMember();
  const action = member.is_blocked ? 'unblock' : 'block';
  const name = member.display_name;

  const handleConfirm = async () => {
    if (action === 'unblock') return unblockMember(member);
    await blockMember({ params: { id: community.id, user_id: member.id } });
    showToast({ message: t('moderation.block.done', { name }), tone: 'success' });
    onBlocked?.();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`moderation.${action}.title`, { name })}
      message={t(`moderation.${action}.message`)}
      confirmLabel={t(`moderation.${action}.confirm`)}
      isDestructive={action === 'block'}
      onConfirm={handleConfirm}
    >
      {action === 'block' && (
        <Text variant="caption" color="muted">
          {t('moderation.block.reviewNote')}
        </Text>
      )}
    </ConfirmSheet>
  );
};
