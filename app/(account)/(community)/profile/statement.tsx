import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const StatementRoute = () => {
  const { StatementScreen } = useAccountScreens();
  return <StatementScreen />;
};

export default StatementRoute;
