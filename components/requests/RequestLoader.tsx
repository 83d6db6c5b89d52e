import type { HelpRequest } from '@hourkin/domain/api/requests';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { Screen } from '@/components/navigation/Screen';
import { useRequest } from '@/hooks/requests/useRequest';
import type { QueryState } from '@/lib/api/queryState';

interface RequestLoaderProps {
  requestId: string;
  children: (request: HelpRequest, query: QueryState<HelpRequest>) => ReactNode;
}

/** Renders a screen that needs a request, or the loading, error or not-found screen. */
export const RequestLoader = ({ requestId, children }: RequestLoaderProps) => {
  const { t } = useTranslation();
  const query = useRequest(requestId);
  if (query.data && !query.isNotFound) {
    return <Fragment key={requestId}>{children(query.data, query)}</Fragment>;
  }
  return (
    <Screen kind="detail" title={t('requests.detail.title')} fallbackHref="/requests">
      <QueryFallback query={query} />
    </Screen>
  );
};
