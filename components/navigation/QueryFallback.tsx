import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import type { QueryState } from '@/lib/api/queryState';

export interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** Replaces the default loading skeleton. */
  skeleton?: ReactNode;
  /** Replaces the default wording for a resource that does not exist. */
  notFound?: EmptyStateProps;
}

/** What a query without data shows: not found, an error with a retry, or a skeleton. */
export const QueryFallback = ({ query, skeleton, notFound }: QueryFallbackProps) => {
  const { t } = useTranslation();
  if (query.isNotFound) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('ui.unavailable.title')}
        message={t('ui.unavailable.message')}
        action={{ label: t('navigation.goHome'), href: '/' }}
        {...notFound}
      />
    );
  }
  if (query.errorMessage !== null) {
    return (
      <ErrorState
        message={query.errorMessage}
        isOffline={query.isOffline}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton ?? <SkeletonCards />;
};
