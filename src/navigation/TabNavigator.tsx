import type { ReactElement } from 'react';

import { TabBarContext } from '../components/ui/ScreenFrame';
import { renderScreenBoundary } from './CrashBoundary';
import { Tabs } from './navigators';
import { TAB_SCREENS } from './screenTable';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactElement {
  return (
    <TabBarContext value={true}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenBoundary}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.entries(TAB_SCREENS).map(([name, component]) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </TabBarContext>
  );
}
