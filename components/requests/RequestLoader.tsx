import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceLoader } from '@/components/navigation/ResourceLoader';
import { useQuery } from '@/hooks/useQuery';
import type { QueryState } from '@/lib/api/queryState';

interface RequestLoaderProps {
  requestId: string;
  children: (request: HelpRequest, query: QueryState<HelpRequest>) => ReactNode;
}

/** Renders a screen that needs a request, or the loading, error or not-found screen. */
export const RequestLoader = ({ requestId, children }: RequestLoaderProps) => {
  const { t } = useTranslation();
  const query = useQuery(requestRoutes.getRequest, { params: { id: requestId } });
  return (
    <ResourceLoader query={query} title={t('requests.detail.title')} fallbackHref="/requests">
      {(request) => children(request, query)}
    </ResourceLoader>
  );
};
