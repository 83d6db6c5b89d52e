import { accountRoutes, type Session } from '@hourkin/domain/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { ShowMoreButton } from '@/components/navigation/ShowMoreButton';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCommand } from '@/hooks/useCommand';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { DeviceRow } from './DeviceRow';
import { SettingsFormScreen } from './SettingsFormScreen';

const sortCurrentFirst = (sessions: Session[]): Session[] =>
  [...sessions].sort((first, second) => Number(second.is_current) - Number(first.is_current));

export const DevicesScreen = () => {
  const { t } = useTranslation();
  const query = usePagedQuery(accountRoutes.listSessions, {});
  const revokeSession = useCommand(accountRoutes.revokeSession);
  const revokeOtherSessions = useCommand(accountRoutes.revokeOtherSessions);
  const { openSheet, getSheetProps } = useActiveSheet<'one' | 'others'>();
  const [selectedSession, setSelectedSession] = useState<Session>();
  const hasOtherSessions = query.data?.some((session) => !session.is_current);

  const confirmSignOut = (session: Session) => {
    setSelectedSession(session);
    openSheet('one');
  };

  return (
    <SettingsFormScreen title={t('settings.devices.title')} intro={t('settings.devices.intro')}>
      <QueryView query={query}>
        {(sessions) => (
          <RowGroup hint={hasOtherSessions ? undefined : t('settings.devices.noOthers')}>
            {sortCurrentFirst(sessions).map((session) => (
              <DeviceRow
                key={session.id}
                session={session}
                onSignOut={() => confirmSignOut(session)}
              />
            ))}
            {query.hasNextPage && <ShowMoreButton query={query} />}
          </RowGroup>
        )}
      </QueryView>
      {hasOtherSessions && (
        <Button
          label={t('settings.devices.signOutOthers')}
          variant="destructive"
          onPress={() => openSheet('others')}
        />
      )}
      {selectedSession && (
        <ConfirmSheet
          {...getSheetProps('one')}
          title={t('settings.devices.signOutOneQuestion', { name: selectedSession.device_name })}
          message={t('settings.devices.signOutOneWarning')}
          confirmLabel={t('auth.signOut.action')}
          isDestructive
          onConfirm={() => revokeSession({ params: { id: selectedSession.id } })}
        />
      )}
      <ConfirmSheet
        {...getSheetProps('others')}
        title={t('settings.devices.signOutOthersQuestion')}
        message={t('settings.devices.signOutOthersWarning')}
        confirmLabel={t('auth.signOut.action')}
        isDestructive
        onConfirm={() => revokeOtherSessions({})}
      />
    </SettingsFormScreen>
  );
};
