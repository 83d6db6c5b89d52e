import { committeeRoutes } from '@hourkin/domain/api/committees';
import type { MemberSummary } from '@hourkin/domain/api/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPickerSheet } from '@/components/members/MemberPickerSheet';
import { FloatingButton } from '@/components/navigation/FloatingButton';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';

interface AddCommitteeMemberButtonProps {
  committeeId: string;
  currentMemberIds: readonly string[] | undefined;
}

export const AddCommitteeMemberButton = ({
  committeeId,
  currentMemberIds,
}: AddCommitteeMemberButtonProps) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addCommitteeMember = useCommand(committeeRoutes.addCommitteeMember);

  const addMember = async ({ id, display_name: name }: MemberSummary) => {
    await addCommitteeMember({ params: { id: committeeId }, body: { user_id: id } });
    showToast({ message: t('committees.members.added', { name }), tone: 'success' });
  };

  return (
    <>
      <FloatingButton label={t('committees.members.add')} onPress={() => setIsPickerOpen(true)} />
      <MemberPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('committees.members.add')}
        excludedIds={currentMemberIds}
        onSelect={(member) => addMember(member).catch(showErrorToast)}
      />
    </>
  );
};
