import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { RecordingBanner } from '../features/run-recording/recording-banner';
import { renderWithRouteAccent } from './route-accent';
import { TabBar, TABS } from './tab-bar';

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithRouteAccent}
      tabBar={(props) => (
        <>
          {props.state.routes[props.state.index]?.name !== 'run' && <RecordingBanner />}
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
