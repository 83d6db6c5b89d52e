import type { Community } from '@hourkin/domain/api/communities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityLogo } from '@/components/media/CommunityLogo';
import { ListRow } from '@/components/ui/ListRow';

interface CommunityRowProps {
  community: Community;
  trailing?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
}

export const CommunityRow = ({ community, ...rowProps }: CommunityRowProps) => {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<CommunityLogo community={community} size={44} />}
      title={community.name}
      isTitleStrong
      subtitle={t(`communities.summary.${community.role}`, { count: community.member_count })}
    />
  );
};
