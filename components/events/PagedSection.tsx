import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShowMoreButton } from '@/components/navigation/ShowMoreButton';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { PagedQueryState } from '@/lib/api/queryState';

interface PagedSectionProps<Item> {
  query: PagedQueryState<Item>;
  emptyMessage: string;
  children: (items: Item[]) => ReactNode;
}

/** A list inside a tile, with compact loading, error and empty states. */
export const PagedSection = <Item,>({ query, emptyMessage, children }: PagedSectionProps<Item>) => {
  const { t } = useTranslation();
  const { data: items, errorMessage } = query;

  if (!items && errorMessage === null) return <Skeleton height={sizes.touchTarget} />;
  return (
    <>
      {items?.length ? (
        children(items)
      ) : (
        <Text variant="secondary" color="muted" style={styles.message}>
          {items ? emptyMessage : errorMessage}
        </Text>
      )}
      {!items && <Button variant="ghost" isCompact label={t('ui.retry')} onPress={query.refetch} />}
      {query.hasNextPage && <ShowMoreButton query={query} isCompact />}
    </>
  );
};

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.md },
});
