import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { renderLocalizedScreen } from './LocalizedScreen';
import { usePendingTab } from './pendingTab';
import { ScreenVisibility } from './ScreenVisibility';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

interface TabSceneProps {
  name: string;
  children: ReactNode;
}

const TabScene = ({ name, children }: TabSceneProps) => {
  const isVisible = usePendingTab((pendingName) =>
    pendingName ? pendingName === name : undefined,
  );
  return <ScreenVisibility isVisible={isVisible}>{children}</ScreenVisibility>;
};

/** Mounts the other tabs one by one at low priority, so that a first tap only has to show one. */
export const TabNavigator = () => {
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    if (preloadedCount < TABS.length) startTransition(() => setPreloadedCount(preloadedCount + 1));
  }, [preloadedCount]);

  return (
    <Tabs
      // A browser's Back returns through every visit; Android's skips a tab's earlier visits.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenLayout={(props) => (
        <TabScene name={props.route.name}>{renderLocalizedScreen(props)}</TabScene>
      )}
      // A pending tab lies under the focused tab's scene.
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map((tab, index) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={{ lazy: index >= preloadedCount }} />
      ))}
    </Tabs>
  );
};
