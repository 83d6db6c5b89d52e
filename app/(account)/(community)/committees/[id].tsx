import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const CommitteeRoute = () => {
  const { CommitteeLoader, COMMITTEE_VIEWS, CommitteeScreen } = useAccountScreens();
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
