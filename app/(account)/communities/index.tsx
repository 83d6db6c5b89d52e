import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const CommunityPickerRoute = () => {
  const { CommunityPickerScreen } = useAccountScreens();
  return <CommunityPickerScreen />;
};

export default CommunityPickerRoute;
