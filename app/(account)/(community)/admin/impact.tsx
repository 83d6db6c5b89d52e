import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const ImpactRoute = () => {
  const { ImpactScreen } = useAccountScreens();
  return <ImpactScreen />;
};

export default ImpactRoute;
