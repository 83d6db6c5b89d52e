import { FeedScreen } from '@/components/feed/FeedScreen';
import { useCurrentCommunity } from '@/contexts/AccountContext';

/** The key resets the filter, which may name a committee of the previous community. */
const FeedRoute = () => <FeedScreen key={useCurrentCommunity().id} />;

export default FeedRoute;
