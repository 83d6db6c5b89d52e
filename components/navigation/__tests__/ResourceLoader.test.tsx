import { renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Text } from 'react-native';
import { MemberProviders } from '@/components/__tests__/support';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useSessionStore } from '@/lib/stores/session';
import { ResourceLoader } from '../ResourceLoader';

const QUERY = { data: { id: 'request', community_id: 'orchard' }, errorMessage: null };

const CommunityIdAtMount = () => {
  const [communityId] = useState(useCurrentCommunity().id);
  return <Text testID="community-id">{communityId}</Text>;
};

const ResourceRoute = () => (
  <MemberProviders communityId={useSessionStore((state) => state.selectedCommunityId)}>
    <ResourceLoader query={QUERY} title="Request">
      {() => <CommunityIdAtMount />}
    </ResourceLoader>
  </MemberProviders>
);

test("mounts its children under the resource's community", async () => {
  useSessionStore.setState({ selectedCommunityId: 'riverside' });

  renderRouter({ index: ResourceRoute });

  expect(await screen.findByTestId('community-id')).toHaveTextContent('orchard');
});
