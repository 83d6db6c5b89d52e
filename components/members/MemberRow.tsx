import type { MemberProfile } from '@hourkin/domain/api/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { OptionalPressProps } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { formatMonthYear } from '@/lib/format/dates';
import { RoleTag } from './RoleTag';

interface MemberRowProps extends OptionalPressProps {
  member: MemberProfile;
  /** Replaces the member's skills. */
  subtitle?: ReactNode;
  /** A control of its own, rendered beside the pressable area. */
  action?: ReactNode;
}

export const MemberRow = ({ member, subtitle, ...rowProps }: MemberRowProps) => {
  const { t } = useTranslation();
  const skills = new Set([...member.offered_skills, ...member.skills.map(({ skill }) => skill)]);
  const defaultSubtitle =
    skills.size > 0
      ? [...skills].map((skill) => t(`skills.${skill}`)).join(t('profile.listSeparator'))
      : t('profile.members.since', { date: formatMonthYear(member.joined_at) });

  return (
    <ListRow
      {...rowProps}
      leading={<Avatar member={member} size={44} />}
      title={member.display_name}
      isTitleStrong
      subtitle={
        subtitle ?? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {defaultSubtitle}
          </Text>
        )
      }
      trailing={<RoleTag member={member} />}
    />
  );
};
