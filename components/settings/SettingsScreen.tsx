import { useTranslation } from 'react-i18next';
import { ConfirmEmailCallout } from '@/components/auth/ConfirmEmailCallout';
import { Screen } from '@/components/navigation/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { AppearanceTile } from './AppearanceTile';
import { DownloadDataRow } from './DownloadDataRow';
import { LanguageTile } from './LanguageTile';
import { MembershipList } from './MembershipList';
import { SignOutSheet } from './SignOutSheet';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { openSheet, getSheetProps } = useActiveSheet<'signOut'>();

  return (
    <Screen kind="detail" title={t('settings.title')}>
      <ListRow
        leading={<Avatar member={user} size={52} />}
        title={user.display_name}
        isTitleStrong
        subtitle={user.email}
      />
      <ConfirmEmailCallout />
      <AppearanceTile />
      <LanguageTile />
      <RowGroup>
        <SettingsRow
          icon="notifications-outline"
          label={t('settings.notifications')}
          href="/settings/notifications"
        />
        <SettingsRow icon="ban-outline" label={t('settings.blocked')} href="/settings/blocked" />
      </RowGroup>
      <RowGroup label={t('settings.groups.account')}>
        <SettingsRow icon="mail-outline" label={t('settings.email.title')} href="/settings/email" />
        <SettingsRow
          icon="lock-closed-outline"
          label={t(user.has_password ? 'settings.password.title' : 'settings.password.set')}
          href="/settings/password"
        />
        <SettingsRow
          icon="phone-portrait-outline"
          label={t('settings.devices.title')}
          href="/settings/devices"
        />
        <SettingsRow
          icon="log-out-outline"
          label={t('auth.signOut.action')}
          onPress={() => openSheet('signOut')}
        />
      </RowGroup>
      <MembershipList />
      <RowGroup label={t('settings.groups.data')}>
        <DownloadDataRow />
        <SettingsRow
          icon="trash-outline"
          label={t('settings.deletion.title')}
          href="/settings/delete-account"
          isDestructive
        />
      </RowGroup>
      <RowGroup label={t('ui.appName')}>
        <SettingsRow
          icon="information-circle-outline"
          label={t('legal.about.link')}
          href="/about"
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('legal.privacy.link')}
          href="/privacy"
        />
        <SettingsRow icon="document-text-outline" label={t('legal.terms.link')} href="/terms" />
      </RowGroup>
      <SignOutSheet {...getSheetProps('signOut')} />
    </Screen>
  );
};
