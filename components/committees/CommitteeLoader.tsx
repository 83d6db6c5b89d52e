import { committeeRoutes, type Committee } from '@hourkin/domain/api/committees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceLoader } from '@/components/navigation/ResourceLoader';
import { useQuery } from '@/hooks/useQuery';

interface CommitteeLoaderProps {
  committeeId: string;
  children: (committee: Committee) => ReactNode;
}

export const CommitteeLoader = ({ committeeId, children }: CommitteeLoaderProps) => {
  const { t } = useTranslation();
  const query = useQuery(committeeRoutes.getCommittee, { params: { id: committeeId } });
  return (
    <ResourceLoader query={query} title={t('committees.committee')} fallbackHref="/committees">
      {children}
    </ResourceLoader>
  );
};
