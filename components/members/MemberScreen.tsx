import { useTranslation } from 'react-i18next';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useMemberProfile } from '@/hooks/members/useMembers';
import { MemberDetails } from './MemberDetails';
import { MemberMenu } from './MemberMenu';

interface MemberScreenProps {
  userId: string;
}

export const MemberScreen = ({ userId }: MemberScreenProps) => {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === userId;
  const query = useMemberProfile(userId);
  const member = query.isNotFound ? undefined : query.data;
  const canAskForHelp = member?.status === 'active' && !member.is_blocked;

  const mainAction = isOwn ? (
    <Button label={t('profile.edit.title')} href="/profile/edit" />
  ) : (
    canAskForHelp && <Button label={t('profile.member.ask')} href={`/requests/new?to=${userId}`} />
  );

  return (
    <Screen
      kind="detail"
      title={member?.display_name ?? t('profile.member.title')}
      isTitleHidden
      backdrop={<SkyBackdrop />}
      fallbackHref="/members"
      headerAction={!isOwn && member?.status === 'active' && <MemberMenu member={member} />}
      footer={mainAction}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        notFound={{
          icon: 'person-outline',
          title: t('profile.member.notFoundTitle'),
          message: t('profile.member.notFoundMessage'),
          action: { label: t('profile.member.notFoundAction'), href: '/members' },
        }}
      >
        {(profile) => <MemberDetails member={profile} />}
      </QueryView>
    </Screen>
  );
};
