import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const LedgerRoute = () => {
  const { LedgerScreen } = useAccountScreens();
  return <LedgerScreen />;
};

export default LedgerRoute;
