import { useLocalSearchParams, useRouter } from 'expo-router';
import { CommitteeLoader } from '@/components/committees/CommitteeLoader';
import { COMMITTEE_VIEWS, CommitteeScreen } from '@/components/committees/CommitteeScreen';

const CommitteeRoute = () => {
  const router = useRouter();
  const params = useLocalSearchParams<{ id: string; view?: string }>();

  return (
    <CommitteeLoader committeeId={params.id}>
      {(committee) => (
        <CommitteeScreen
          committee={committee}
          view={COMMITTEE_VIEWS.find((view) => view === params.view) ?? 'events'}
          onViewChange={(view) => router.setParams({ view })}
        />
      )}
    </CommitteeLoader>
  );
};

export default CommitteeRoute;
