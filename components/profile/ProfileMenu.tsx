import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';

export const ProfileMenu = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const community = useCurrentCommunity();
  const isProfileBlank = user.bio === '' && user.offered_skills.length === 0;

  return (
    <>
      <RowGroup hint={isProfileBlank ? t('profile.edit.prompt') : undefined}>
        <ListRow
          href="/profile/edit"
          leading={<Avatar member={user} size={52} />}
          title={user.display_name}
          isTitleStrong
          subtitle={t('profile.edit.title')}
          trailing={<Icon name="chevron-forward" size={18} color="muted" />}
        />
      </RowGroup>
      <RowGroup>
        {community.role === 'admin' && (
          <SettingsRow
            icon="shield-checkmark-outline"
            label={t('profile.menu.admin')}
            href="/admin"
          />
        )}
        <SettingsRow
          icon="people-outline"
          label={t('profile.members.title')}
          description={t('profile.menu.membersHint')}
          href="/members"
        />
        <SettingsRow
          icon="document-text-outline"
          label={t('profile.statement.title')}
          description={t('profile.menu.statementHint')}
          href="/profile/statement"
        />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          icon="notifications-outline"
          label={t('profile.menu.notifications')}
          href="/settings/notifications"
        />
        <SettingsRow icon="settings-outline" label={t('profile.menu.settings')} href="/settings" />
      </RowGroup>
    </>
  );
};
