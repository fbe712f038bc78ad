import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { IsPausedContext } from '../../data/hooks/use-records';
import { JournalScreen } from '../../features/journal/journal-screen';
import { DeferredScreen } from './deferred-screen';
import { TabBar } from './tab-bar';
import { TAB_NAMES } from './tabs';

const Tab = createBottomTabNavigator();
/** A browser's Back retraces every step. Android's returns to the first tab, then leaves the app. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function TabLayout({ children }: { children: ReactNode }): ReactElement {
  return <IsPausedContext value={!useIsFocused()}>{children}</IsPausedContext>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={name === 'Journal' ? JournalScreen : DeferredScreen} />
      ))}
    </Tab.Navigator>
  );
}
