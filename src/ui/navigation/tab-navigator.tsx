import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { type Tab, TabBar } from './tab-bar';

export function TabNavigator({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
