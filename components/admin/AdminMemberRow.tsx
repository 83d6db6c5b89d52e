import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '@/components/members/MemberRow';
import { Button } from '@/components/ui/Button';
import { useMemberAction } from '@/hooks/admin/useMemberAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { formatHoursWithUnit, formatSignedHoursWithUnit } from '@/lib/format/hours';

interface AdminMemberRowProps {
  member: MemberProfile;
}

export const AdminMemberRow = ({ member }: AdminMemberRowProps) => {
  const { t } = useTranslation();
  const applyAction = useMemberAction(member);
  const showErrorToast = useErrorToast();
  const state = member.has_left ? 'left' : member.status;

  return (
    <MemberRow
      member={member}
      href={`/admin/members/${member.id}`}
      subtitle={t(`admin.members.row.${state}`, {
        balance: formatSignedHoursWithUnit(member.balance_minutes ?? 0),
        given: formatHoursWithUnit(member.given_minutes),
      })}
      action={
        state === 'removed' && (
          <Button
            label={t('admin.members.restore')}
            aria-label={t('admin.members.restoreLabel', { name: member.display_name })}
            variant="secondary"
            isCompact
            onPress={() => applyAction('restore').catch(showErrorToast)}
          />
        )
      }
    />
  );
};
