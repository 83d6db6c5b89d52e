import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { QueryState } from '@/lib/api/queryState';

interface TileFallbackProps {
  label: string;
  query: QueryState<unknown>;
}

/** The loading or error state of one tile on a screen that otherwise has its data. */
export const TileFallback = ({ label, query }: TileFallbackProps) => {
  const { t } = useTranslation();
  return (
    <Tile label={label}>
      {query.errorMessage === null ? (
        <Skeleton height={96} />
      ) : (
        <>
          <Text variant="secondary" color="muted">
            {query.errorMessage}
          </Text>
          <Button variant="secondary" isCompact label={t('ui.retry')} onPress={query.refetch} />
        </>
      )}
    </Tile>
  );
};
