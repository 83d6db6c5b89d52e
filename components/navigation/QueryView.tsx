import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { QueryState } from '@/lib/api/queryState';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders one resource, with its loading, error, not-found and offline states. */
export const QueryView = <Data,>({ query, children, ...fallbackProps }: QueryViewProps<Data>) => {
  if (query.data === undefined || query.isNotFound)
    return <QueryFallback query={query} {...fallbackProps} />;
  return (
    <>
      <OfflineBanner query={query} />
      {children(query.data)}
    </>
  );
};
