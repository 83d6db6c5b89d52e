import type { Session } from '@hourkin/domain/api/account';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';
import { formatRelativeDate } from '@/lib/format/dates';

interface DeviceRowProps {
  session: Session;
  onSignOut: () => void;
}

const DEVICE_ICONS: Record<Session['device_kind'], IconName> = {
  phone: 'phone-portrait-outline',
  tablet: 'tablet-portrait-outline',
  computer: 'laptop-outline',
  unknown: 'help-outline',
};

export const DeviceRow = ({ session, onSignOut }: DeviceRowProps) => {
  const { t } = useTranslation();
  const { device_name: name, device_kind, is_current, last_used_at } = session;
  return (
    <ListRow
      leading={<IconBox icon={DEVICE_ICONS[device_kind]} tone={is_current ? 'accent' : 'brand'} />}
      title={name}
      subtitle={
        is_current
          ? t('settings.devices.current')
          : t('settings.devices.lastUsed', { date: formatRelativeDate(last_used_at) })
      }
      action={
        !is_current && (
          <Button
            label={t('settings.devices.signOut')}
            aria-label={t('settings.devices.signOutOne', { name })}
            variant="secondary"
            isCompact
            onPress={onSignOut}
          />
        )
      }
    />
  );
};
