import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const CommitteesRoute = () => {
  const { CommitteesScreen } = useAccountScreens();
  return <CommitteesScreen />;
};

export default CommitteesRoute;
