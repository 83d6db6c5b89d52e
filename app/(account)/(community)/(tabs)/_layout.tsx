import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { renderLocalizedScreen } from '@/components/navigation/LocalizedScreen';
import { TabBar } from '@/components/navigation/TabBar';
import { TABS } from '@/components/navigation/tabs';
import { preloadRoutes } from '@/lib/preloadRoutes';

const TAB_IMPORTERS = [
  () => import('./feed'),
  () => import('./requests'),
  () => import('./offers'),
  () => import('./events'),
  () => import('./profile'),
];

const TabsLayout = () => {
  useEffect(() => preloadRoutes(TAB_IMPORTERS), []);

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
