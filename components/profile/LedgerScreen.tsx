import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListScreen } from '@/components/navigation/ListScreen';
import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { TileLabel } from '@/components/ui/TileLabel';
import { spacing } from '@/constants/theme';
import { useLedgerEntries, useWallet } from '@/hooks/profile/useWallet';
import { formatSignedHoursWithUnit } from '@/lib/format/hours';
import { BalanceTile } from './BalanceTile';
import { LedgerRow, PendingRow } from './ExchangeRow';

const PendingTile = () => {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();
  if (!wallet || wallet.pending.length === 0) return null;
  return (
    <Tile
      label={t('profile.pending.title')}
      trailing={formatSignedHoursWithUnit(wallet.pending_minutes)}
    >
      <DividedList>
        {wallet.pending.map((exchange) => (
          <PendingRow key={exchange.subject_id} exchange={exchange} />
        ))}
      </DividedList>
      <Text variant="caption" color="muted">
        {t('profile.pending.hint')}
      </Text>
    </Tile>
  );
};

export const LedgerScreen = () => {
  const { t } = useTranslation();
  const query = useLedgerEntries();
  return (
    <ListScreen
      kind="detail"
      title={t('profile.ledger.title')}
      fallbackHref="/profile"
      query={query}
      separator="divider"
      header={
        <>
          <BalanceTile isLink={false} />
          <PendingTile />
          {query.data?.length ? (
            <View style={styles.heading}>
              <TileLabel label={t('profile.ledger.history')} />
            </View>
          ) : null}
        </>
      }
      renderItem={({ item }) => <LedgerRow entry={item} />}
      empty={{
        icon: 'time-outline',
        title: t('profile.ledger.emptyTitle'),
        message: t('profile.ledger.emptyMessage'),
        action: { label: t('profile.ledger.emptyAction'), href: '/requests' },
      }}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});
