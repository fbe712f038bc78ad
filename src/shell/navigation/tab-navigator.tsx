import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { IsPausedContext } from '../../data/hooks/use-records';
import { LoadedContent } from './loaded-content';
import { TabBar } from './tab-bar';
import { TAB_NAMES, TABS } from './tabs';

const Tab = createBottomTabNavigator();

function TabLayout({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.name === name);
  // The journal shows its newest pages while the rest are still being read.
  const content = name === 'Journal' ? children : <LoadedContent>{children}</LoadedContent>;
  return <IsPausedContext value={!isSelected}>{content}</IsPausedContext>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabLayout name={route.name}>{children}</TabLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={TABS[name].component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
