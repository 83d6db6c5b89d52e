import type { MemberProfile } from '@hourkin/domain/api/members';
import { listMemberActions, type MemberAction } from '@hourkin/domain/memberActions';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExitEffects } from '@/components/moderation/ExitEffects';
import { LastAdminSheet } from '@/components/moderation/LastAdminSheet';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Callout } from '@/components/ui/Callout';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import type { IconName } from '@/constants/icons';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useExitPreview } from '@/hooks/admin/useExitPreview';
import { useMemberAction } from '@/hooks/admin/useMemberAction';
import { useActiveSheet } from '@/hooks/useActiveSheet';

interface MemberActionsProps {
  member: MemberProfile;
}

const ACTION_ICONS: Record<MemberAction, IconName> = {
  promote: 'shield-checkmark-outline',
  demote: 'shield-outline',
  stepDown: 'shield-outline',
  transfer: 'key-outline',
  remove: 'person-remove-outline',
  bar: 'ban-outline',
  restore: 'person-add-outline',
};

const DESTRUCTIVE_ACTIONS: MemberAction[] = ['remove', 'bar'];

export const MemberActions = ({ member }: MemberActionsProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const isOwner = useCurrentCommunity().owner_id === user.id;
  const actions = listMemberActions(member, { id: user.id, isOwner });
  const applyAction = useMemberAction(member);
  const previewQuery = useExitPreview(member.id);
  const { openSheet, getSheetProps } = useActiveSheet<'confirm' | 'lastAdmin'>();
  const [selectedAction, setSelectedAction] = useState<MemberAction>('promote');
  const nextOwner = previewQuery.data?.next_owner;

  const requestConfirmation = (action: MemberAction) => {
    setSelectedAction(action);
    openSheet(action === 'stepDown' && previewQuery.data?.is_last_admin ? 'lastAdmin' : 'confirm');
  };

  const handleConfirm = async () => {
    await applyAction(selectedAction);
    if (selectedAction === 'stepDown') router.dismissTo('/profile');
  };

  return (
    <>
      {actions.length === 0 ? (
        <Callout tone="neutral" icon="key-outline" message={t('admin.member.ownerProtected')} />
      ) : (
        <RowGroup label={t('admin.member.membership')}>
          {actions.map((action) => (
            <SettingsRow
              key={action}
              icon={ACTION_ICONS[action]}
              label={t(`admin.memberActions.${action}.label`)}
              isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
              onPress={() => requestConfirmation(action)}
            />
          ))}
        </RowGroup>
      )}
      <LastAdminSheet {...getSheetProps('lastAdmin')} />
      <ConfirmSheet
        {...getSheetProps('confirm')}
        title={t(`admin.memberActions.${selectedAction}.title`, { name: member.display_name })}
        message={t(`admin.memberActions.${selectedAction}.message`)}
        confirmLabel={t(`admin.memberActions.${selectedAction}.label`)}
        isDestructive={DESTRUCTIVE_ACTIONS.includes(selectedAction)}
        onConfirm={handleConfirm}
      >
        {selectedAction === 'remove' && <ExitEffects query={previewQuery} />}
        {selectedAction === 'stepDown' && nextOwner && (
          <Callout
            icon="key-outline"
            message={t('moderation.exit.nextOwner', { name: nextOwner.display_name })}
          />
        )}
      </ConfirmSheet>
    </>
  );
};
