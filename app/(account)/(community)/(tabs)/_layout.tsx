import { Tabs } from 'expo-router/js-tabs';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { TabBar } from '@/components/navigation/TabBar';
import { TABS } from '@/components/navigation/tabs';

const TabsLayout = () => (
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

export default TabsLayout;
