import type { Wallet } from '@hourkin/domain/api/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/AccountContext';
import { formatHoursWithUnit, formatSignedHoursNumber } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';
import { getSubjectHref } from '@/lib/links';

interface BalanceHeroProps {
  wallet: Wallet;
}

/** Names one pending exchange, preferring one that the member can act on. */
const PendingLink = ({ wallet: { pending } }: BalanceHeroProps) => {
  const { t } = useTranslation();
  const exchange = pending.find(({ waiting_on }) => waiting_on === 'caller') ?? pending[0];
  if (!exchange) return null;
  const otherCount = pending.length - 1;

  return (
    <Touchable
      href={
        otherCount > 0
          ? '/profile/ledger'
          : getSubjectHref(exchange.subject_type, exchange.subject_id)
      }
      style={styles.pending}
    >
      <Text variant="secondaryStrong" color="accentText" align="center">
        {t(`profile.pending.line.${exchange.waiting_on}`, {
          hours: formatHoursWithUnit(exchange.minutes),
          name: getFirstName(exchange.counterparty?.display_name ?? ''),
        })}
      </Text>
      {otherCount > 0 && (
        <Text variant="caption" color="muted" align="center">
          {t('profile.pending.more', { count: otherCount })}
        </Text>
      )}
    </Touchable>
  );
};

export const BalanceHero = ({ wallet }: BalanceHeroProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Stack gap="none" align="center" style={styles.hero}>
      <Text variant="secondary" align="center">
        {t('profile.balance.named', { name: getFirstName(user.display_name) })}
      </Text>
      <HoursFigure variant="hero" value={formatSignedHoursNumber(wallet.balance_minutes)} />
      <PendingLink wallet={wallet} />
      {wallet.pending.length === 0 && wallet.balance_minutes <= 0 && (
        <Text variant="secondary" color="muted" align="center" style={styles.welcome}>
          {t('profile.balance.welcome')}
        </Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.lg },
  pending: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  welcome: { padding: spacing.md },
});
