import type { Community } from '@hourkin/domain/api/communities';
import { usePathname, useRouter, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TABS } from '@/components/navigation/tabs';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Tag } from '@/components/ui/Tag';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useOpenCommunity } from '@/hooks/communities/useOpenCommunity';
import { activateCommunity } from '@/lib/stores/communityCache';
import { CommunityList } from './CommunityList';
import { CommunityRow } from './CommunityRow';

type CommunitySwitcherSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'>;

export const CommunitySwitcherSheet = ({ isOpen, onClose }: CommunitySwitcherSheetProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const currentCommunity = useCurrentCommunity();
  const openCommunity = useOpenCommunity();

  const switchCommunity = (community: Community) => {
    onClose();
    if (community.id === currentCommunity.id) return;
    // Every community has the tabs. Any other screen shows something of the previous community.
    if (TABS.some((tab) => tab.href === pathname)) activateCommunity(community);
    else openCommunity(community);
  };

  const openScreen = (href: Href) => {
    onClose();
    router.navigate(href);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('communities.picker.title')}>
      <CommunityList
        renderRow={(community) => (
          <CommunityRow
            community={community}
            trailing={
              community.id === currentCommunity.id && (
                <Tag label={t('communities.switcher.current')} tone="accent" />
              )
            }
            onPress={() => switchCommunity(community)}
          />
        )}
      />
      <View>
        {currentCommunity.role === 'admin' && (
          <SettingsRow
            icon="person-add-outline"
            label={t('communities.code.title')}
            onPress={() => openScreen('/code')}
          />
        )}
        <SettingsRow
          icon="key-outline"
          label={t('communities.join.title')}
          onPress={() => openScreen('/communities/join')}
        />
        <SettingsRow
          icon="add"
          label={t('communities.create.title')}
          onPress={() => openScreen('/communities/new')}
        />
      </View>
    </Sheet>
  );
};
