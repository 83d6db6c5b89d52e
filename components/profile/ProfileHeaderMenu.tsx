import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useProfileLinks } from '@/hooks/profile/useProfileLinks';
import { useActiveSheet } from '@/hooks/useActiveSheet';

/** Offers ProfileMenu's links from the header, since on a phone they are below a long page. */
export const ProfileHeaderMenu = () => {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const { editLink, communityLinks, settingsLinks } = useProfileLinks();
  const { openSheet, getSheetProps } = useActiveSheet<'menu'>();

  return (
    <>
      <IconButton
        icon="menu-outline"
        label={t('profile.menu.open')}
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={user.display_name}
        items={[editLink, ...communityLinks, ...settingsLinks].map(({ icon, label, href }) => ({
          icon,
          label,
          onPress: () => router.push(href),
        }))}
      />
    </>
  );
};
