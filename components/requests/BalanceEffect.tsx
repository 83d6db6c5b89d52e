import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useWallet } from '@/hooks/profile/useWallet';
import { formatHoursWithUnit, formatSignedHoursWithUnit } from '@/lib/format/hours';

interface BalanceEffectProps {
  volunteerName: string;
  confirmedMinutes: number;
}

/** Tells the requester what confirming `confirmedMinutes` does to both balances. */
export const BalanceEffect = ({ volunteerName: name, confirmedMinutes }: BalanceEffectProps) => {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();

  const getMessage = (): string => {
    if (confirmedMinutes === 0) return t('requests.review.effectOfZero', { name });
    const hours = formatHoursWithUnit(confirmedMinutes);
    if (!wallet) return t('requests.review.effectWithoutBalance', { name, hours });

    const balanceMinutes = wallet.balance_minutes - confirmedMinutes;
    const values = { name, hours, balance: formatSignedHoursWithUnit(balanceMinutes) };
    return t(`requests.review.${balanceMinutes < 0 ? 'effectBelowZero' : 'effect'}`, values);
  };

  return (
    <Text variant="caption" color="muted" aria-live="polite">
      {getMessage()}
    </Text>
  );
};
