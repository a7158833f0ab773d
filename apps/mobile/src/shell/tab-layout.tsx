import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { renderWithRouteAccent } from './route-accent';
import { TabBar, TABS } from './tab-bar';

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithRouteAccent}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
