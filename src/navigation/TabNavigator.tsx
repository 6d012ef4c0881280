import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { renderScreenBoundary } from './CrashBoundary';
import { TAB_SCREENS } from './screenTable';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
