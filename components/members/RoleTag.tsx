import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';

interface RoleTagProps {
  member: MemberProfile;
}

/** Marks the owner and the admins. Renders nothing for other members. */
export const RoleTag = ({ member }: RoleTagProps) => {
  const { t } = useTranslation();
  if (member.role !== 'admin' || member.status !== 'active') return null;
  return <Tag label={member.is_owner ? t('profile.members.owner') : t('profile.members.admin')} />;
};
