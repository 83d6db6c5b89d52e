import { Tabs } from 'expo-router/js-tabs';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { useAccountScreens } from '@/components/navigation/AccountScreensLoader';
import { TABS } from '@/components/navigation/tabs';

const TabsLayout = () => {
  const { TabBar } = useAccountScreens();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={renderLocalizedScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} />
      ))}
    </Tabs>
  );
};

export default TabsLayout;
