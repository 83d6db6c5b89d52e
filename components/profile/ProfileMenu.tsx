import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useProfileLinks } from '@/hooks/profile/useProfileLinks';

export const ProfileMenu = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { editLink, communityLinks, settingsLinks } = useProfileLinks();
  const isProfileBlank = user.bio === '' && user.offered_skills.length === 0;

  return (
    <>
      <RowGroup hint={isProfileBlank ? t('profile.edit.prompt') : undefined}>
        <ListRow
          href={editLink.href}
          leading={<Avatar member={user} size={52} />}
          title={user.display_name}
          isTitleStrong
          subtitle={editLink.label}
          trailing={<Chevron />}
        />
      </RowGroup>
      <RowGroup>
        {communityLinks.map((link) => (
          <SettingsRow key={link.label} {...link} />
        ))}
      </RowGroup>
      <RowGroup>
        {settingsLinks.map((link) => (
          <SettingsRow key={link.label} {...link} />
        ))}
      </RowGroup>
    </>
  );
};
