import { useTranslation } from 'react-i18next';
import { ConfirmEmailCallout } from '@/components/auth/ConfirmEmailCallout';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chevron } from '@/components/ui/Chevron';
import { Stack } from '@/components/ui/Stack';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCommunities } from '@/hooks/communities/useCommunities';
import { useOpenCommunity } from '@/hooks/communities/useOpenCommunity';
import { getFirstName } from '@/lib/format/names';
import { useSessionStore } from '@/lib/stores/session';
import { CommunityList } from './CommunityList';
import { CommunityRow } from './CommunityRow';

export const CommunityPickerScreen = () => {
  const { t } = useTranslation();
  const name = getFirstName(useCurrentUser().display_name);
  const query = useCommunities();
  const openCommunity = useOpenCommunity();
  const lostCommunityName = useSessionStore((state) => state.lostCommunityName);
  const isEmpty = query.data?.length === 0;

  return (
    <WelcomeScreen
      title={t('communities.picker.title')}
      intro={t(isEmpty ? 'communities.picker.emptyIntro' : 'communities.picker.intro', { name })}
      hasExplanation
      isBackHidden
      onRefresh={query.refetch}
      headerAction={
        <Button
          label={t('settings.title')}
          icon="settings-outline"
          variant="ghost"
          isCompact
          href="/settings"
        />
      }
    >
      {lostCommunityName ? (
        <Callout
          title={t('communities.membershipEnded.title', { name: lostCommunityName })}
          message={t('communities.membershipEnded.message')}
        />
      ) : null}
      <CommunityList
        renderRow={(community) => (
          <CommunityRow
            community={community}
            trailing={<Chevron />}
            onPress={() => openCommunity(community)}
          />
        )}
      />
      <Stack>
        <Button
          label={t('communities.join.title')}
          icon="key-outline"
          variant={isEmpty ? 'primary' : 'secondary'}
          href="/communities/join"
        />
        <Button
          label={t('communities.create.title')}
          icon="add"
          variant="secondary"
          href="/communities/new"
        />
      </Stack>
      <ConfirmEmailCallout />
    </WelcomeScreen>
  );
};
