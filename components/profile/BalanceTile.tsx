import { useTranslation } from 'react-i18next';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useWallet } from '@/hooks/profile/useWallet';
import { formatHoursWithUnit, formatSignedHoursNumber } from '@/lib/format/hours';

interface BalanceTileProps {
  /** By default the tile is a link to Profile. */
  isLink?: boolean;
}

export const BalanceTile = ({ isLink = true }: BalanceTileProps) => {
  const { t } = useTranslation();
  const { data: wallet, errorMessage } = useWallet();
  if (!wallet && errorMessage) return null;

  return (
    <Tile label={t('profile.balance.own')} href={isLink ? '/profile' : undefined}>
      {wallet ? (
        <>
          <HoursFigure
            variant="heroSmall"
            value={formatSignedHoursNumber(wallet.balance_minutes)}
          />
          <Text variant="secondary" color="muted">
            {t('profile.balance.totals', {
              given: formatHoursWithUnit(wallet.given_minutes),
              received: formatHoursWithUnit(wallet.received_minutes),
            })}
          </Text>
        </>
      ) : (
        <>
          <Skeleton width="55%" height={56} />
          <Skeleton width="80%" height={20} />
        </>
      )}
    </Tile>
  );
};
