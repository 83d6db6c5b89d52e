import { offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useErrorToast } from '@/hooks/useErrorToast';
import { formatShortHoursWithUnit } from '@/lib/format/hours';

interface JoinButtonProps {
  offer: Offer;
}

export const JoinButton = ({ offer }: JoinButtonProps) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const joinOffer = useCommand(offerRoutes.joinOffer);
  if (offer.status === 'full') return <Button label={t('offers.full')} isDisabled />;

  const handleJoin = async () => {
    await joinOffer({ params: { id: offer.id }, query: { max_minutes: offer.minutes } });
    showToast({ message: t('offers.join.done'), tone: 'success' });
  };

  return (
    <Stack gap="sm">
      <Text variant="caption" color="muted" align="center">
        {t('offers.join.cost', { hours: formatShortHoursWithUnit(offer.minutes) })}
      </Text>
      <Button label={t('offers.actions.join')} onPress={() => handleJoin().catch(showErrorToast)} />
    </Stack>
  );
};
