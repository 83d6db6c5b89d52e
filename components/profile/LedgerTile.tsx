import { useTranslation } from 'react-i18next';
import { TileFallback } from '@/components/navigation/TileFallback';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useLedgerEntries } from '@/hooks/profile/useWallet';
import { LedgerRow } from './ExchangeRow';

const PREVIEW_ROW_COUNT = 3;

export const LedgerTile = () => {
  const { t } = useTranslation();
  const query = useLedgerEntries();
  const label = t('profile.ledger.title');
  if (!query.data) return <TileFallback label={label} query={query} />;

  if (query.data.length === 0) {
    return (
      <Tile label={label}>
        <Text variant="secondary" color="muted">
          {t('profile.ledger.emptyMessage')}
        </Text>
        <Button
          variant="secondary"
          isCompact
          label={t('profile.ledger.emptyAction')}
          href="/requests"
        />
      </Tile>
    );
  }
  return (
    <Tile label={label}>
      <DividedList>
        {query.data.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
          <LedgerRow key={entry.id} entry={entry} />
        ))}
      </DividedList>
      {query.data.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={t('profile.ledger.seeAll')}
          href="/profile/ledger"
        />
      )}
    </Tile>
  );
};
