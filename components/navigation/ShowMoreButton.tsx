import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { PagedQueryState } from '@/lib/api/queryState';

interface ShowMoreButtonProps {
  query: PagedQueryState<unknown>;
  isCompact?: boolean;
}

export const ShowMoreButton = ({ query, isCompact }: ShowMoreButtonProps) => {
  const { t } = useTranslation();
  return (
    <Button
      variant="ghost"
      isCompact={isCompact}
      label={t('navigation.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
};
