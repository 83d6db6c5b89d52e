import type { MemberSummary } from '@hourkin/domain/api/common';
import { membershipRoutes } from '@hourkin/domain/api/memberships';
import type { MemberAction } from '@hourkin/domain/memberActions';
import { useTranslation } from 'react-i18next';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';

const MEMBERSHIP_CHANGES = {
  promote: { role: 'admin' },
  demote: { role: 'member' },
  stepDown: { role: 'member' },
  remove: { status: 'removed' },
  bar: { status: 'removed' },
  restore: { status: 'active' },
} as const;

/** Returns a function that applies an action to `member` and announces it. It rejects on failure. */
export const useMemberAction = (member: MemberSummary) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const updateMember = useCommand(membershipRoutes.updateMember);
  const transferOwnership = useCommand(membershipRoutes.transferOwnership);
  const params = { id: useCurrentCommunity().id, user_id: member.id };

  return async (action: MemberAction): Promise<void> => {
    if (action === 'transfer') await transferOwnership({ params });
    else await updateMember({ params, body: MEMBERSHIP_CHANGES[action] });
    const message = t(`admin.memberActions.${action}.done`, { name: member.display_name });
    showToast({ message, tone: 'success' });
  };
};
