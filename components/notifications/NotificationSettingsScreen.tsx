import { notificationRoutes } from '@hourkin/domain/api/notifications';
import { NOTIFICATION_KINDS, type NotificationKind } from '@hourkin/domain/notifications';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { useCommunities } from '@/hooks/communities/useCommunities';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useQuery } from '@/hooks/useQuery';
import { sendCommand } from '@/lib/api/commands';
import { KIND_APPEARANCES, NOTIFICATION_GROUPS } from './notificationKinds';
import { PermissionCallout } from './PermissionCallout';

interface KindSwitchProps {
  kind: NotificationKind;
  isOn: boolean;
}

const KindSwitch = ({ kind, isOn }: KindSwitchProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const saveSetting = (enabled: boolean) =>
    sendCommand(notificationRoutes.updateNotificationSetting, { body: { kind, enabled } });

  return (
    <SettingsRow
      icon={KIND_APPEARANCES[kind].icon}
      label={t(`notifications.settings.kinds.${kind}`)}
      toggle={{ isOn, onChange: (enabled) => saveSetting(enabled).catch(showErrorToast) }}
    />
  );
};

export const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useQuery(notificationRoutes.getNotificationSettings, {});
  const { data: communities } = useCommunities();
  const isAdmin = communities?.some((community) => community.role === 'admin');
  const groups = NOTIFICATION_GROUPS.filter((group) => group !== 'admin' || isAdmin);

  return (
    <Screen kind="detail" title={t('notifications.settings.title')} fallbackHref="/settings">
      <Text variant="secondary" color="muted">
        {t('notifications.settings.introduction')}
      </Text>
      <PermissionCallout />
      <QueryView query={query}>
        {({ muted_kinds }) =>
          groups.map((group) => (
            <RowGroup key={group} label={t(`notifications.settings.groups.${group}`)}>
              {NOTIFICATION_KINDS.filter((kind) => KIND_APPEARANCES[kind].group === group).map(
                (kind) => (
                  <KindSwitch key={kind} kind={kind} isOn={!muted_kinds.includes(kind)} />
                ),
              )}
            </RowGroup>
          ))
        }
      </QueryView>
    </Screen>
  );
};
