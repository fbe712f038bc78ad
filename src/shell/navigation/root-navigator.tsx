import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useTheme } from '../../ui/theme/theme-context';
import type { StackParamList } from '../../widgets/navigation/use-app-navigation';
import { FEATURES } from '../features';
import { DeferredScreen, DeferredScreensProvider } from './deferred-screen';
import { LINKING, STACK_ROUTES } from './linking';
import { Rail } from './rail';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator();
const JOURNAL_STATE = { routes: [{ name: 'Tabs' }] };

function FeatureProviders({ children }: { children: ReactNode }): ReactNode {
  return FEATURES.reduceRight((content, { Provider = Fragment }) => <Provider>{content}</Provider>, children);
}

function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map(([name, { title }]) => (
        <Stack.Screen key={name} name={name} component={DeferredScreen} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator({ shouldIgnoreUrl }: { shouldIgnoreUrl: boolean }): ReactElement {
  const navigation = useNavigationContainerRef<StackParamList>();
  const isWide = useIsWide();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [colors, isDark],
  );
  return (
    <FeatureProviders>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        linking={LINKING}
        initialState={shouldIgnoreUrl ? JOURNAL_STATE : undefined}
        documentTitle={{
          formatter: (options, route) => `${options?.title ?? route?.name} · Tasting Journal`,
        }}
      >
        <View style={styles.frame}>
          {isWide && <Rail navigation={navigation} />}
          <Fill role="main">
            <DeferredScreensProvider>
              <StackNavigator />
            </DeferredScreensProvider>
          </Fill>
        </View>
      </NavigationContainer>
    </FeatureProviders>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
