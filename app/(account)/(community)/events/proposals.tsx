import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ProposalsRoute = () => {
  const { ProposalsScreen } = useAccountScreens();
  return <ProposalsScreen />;
};

export default ProposalsRoute;
