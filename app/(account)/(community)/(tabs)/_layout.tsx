import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';

const TabsLayout = () => {
  const { TabNavigator } = useAccountScreens();
  return <TabNavigator />;
};

export default TabsLayout;
