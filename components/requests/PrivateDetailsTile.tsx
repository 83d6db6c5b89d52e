import type { HelpRequest } from '@hourkin/domain/api/requests';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useCurrentUser } from '@/contexts/AccountContext';
import { getCounterpartName } from '@/lib/format/requests';

interface PrivateDetailsTileProps {
  request: HelpRequest;
}

export const PrivateDetailsTile = ({ request }: PrivateDetailsTileProps) => {
  const { t } = useTranslation();
  const name = getCounterpartName(request, useCurrentUser().id);
  if (!request.private_details || request.status === 'cancelled') return null;

  return (
    <Tile label={t('requests.detail.privateDetails')}>
      <Text selectable>{request.private_details}</Text>
      <IconLabel
        variant="caption"
        icon="lock-closed-outline"
        label={
          request.volunteer
            ? t('requests.detail.privateToParties', { name })
            : t('requests.detail.privateToAcceptor')
        }
      />
    </Tile>
  );
};
