import { committeeRoutes } from '@hourkin/domain/api/committees';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { COMMITTEE_VIEWS, CommitteeScreen } from '@/components/committees/CommitteeScreen';
import { ResourceLoader } from '@/components/navigation/ResourceLoader';
import { useQuery } from '@/hooks/useQuery';

const CommitteeRoute = () => {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ id: string; view?: string }>();
  const query = useQuery(committeeRoutes.getCommittee, { params: { id: params.id } });

  return (
    <ResourceLoader query={query} title={t('committees.committee')} fallbackHref="/committees">
      {(committee) => (
        <CommitteeScreen
          committee={committee}
          view={COMMITTEE_VIEWS.find((view) => view === params.view) ?? 'events'}
          onViewChange={(view) => router.setParams({ view })}
        />
      )}
    </ResourceLoader>
  );
};

export default CommitteeRoute;
