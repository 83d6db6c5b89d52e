import type { Community } from '@hourkin/domain/api/communities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityList } from '@/components/communities/CommunityList';
import { CommunityRow } from '@/components/communities/CommunityRow';
import { LeaveCommunitySheet } from '@/components/moderation/LeaveCommunitySheet';
import { Button } from '@/components/ui/Button';
import { CurrentCommunityContext } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';

export const MembershipList = () => {
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useActiveSheet<'leave'>();
  const [communityToLeave, setCommunityToLeave] = useState<Community>();

  const confirmLeave = (community: Community) => {
    setCommunityToLeave(community);
    openSheet('leave');
  };

  return (
    <>
      <CommunityList
        label={t('settings.groups.communities')}
        renderRow={(community) => (
          <CommunityRow
            community={community}
            action={
              <Button
                label={t('settings.leave')}
                aria-label={t('settings.leaveCommunity', { name: community.name })}
                variant="secondary"
                isCompact
                onPress={() => confirmLeave(community)}
              />
            }
          />
        )}
      />
      {communityToLeave && (
        <CurrentCommunityContext value={communityToLeave}>
          <LeaveCommunitySheet {...getSheetProps('leave')} />
        </CurrentCommunityContext>
      )}
    </>
  );
};
