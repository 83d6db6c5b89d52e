import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { useCurrentCommunity } from '@/contexts/AccountContext';

/** The key resets the filter, which may name a committee of the previous community. */
const FeedRoute = () => {
  const { FeedScreen } = useAccountScreens();
  return <FeedScreen key={useCurrentCommunity().id} />;
};

export default FeedRoute;
