import { useLocalSearchParams } from 'expo-router';
import type { NewPostParams } from '@/components/feed/newPostParams';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const NewPostRoute = () => {
  const { NewPostScreen, parseNewPostParams } = useAccountScreens();
  const props = parseNewPostParams(useLocalSearchParams<NewPostParams>());
  const key = [...Object.values(props.subject), props.committeeId].join();
  return <NewPostScreen key={key} {...props} />;
};

export default NewPostRoute;
