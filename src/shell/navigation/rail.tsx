import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Emblem } from '../../ui/drawings/emblem';
import { ThemeContext } from '../../ui/theme/theme-context';
import { COVER_THEME } from '../../ui/theme/themes';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import type { StackParamList } from '../../widgets/navigation/use-app-navigation';
import { TabButton } from './tab-button';
import { TAB_ICONS, TAB_NAMES } from './tabs';

type RootNavigation = NavigationContainerRef<StackParamList>;

/** "Settings" while that screen is in the stack, and otherwise the name of the selected tab. */
function getSelectedSection(navigation: RootNavigation): string {
  const routes = navigation.isReady() ? navigation.getRootState()?.routes : undefined;
  if (routes?.some(({ name }) => name === 'Settings')) return 'Settings';
  const tabState = routes?.[0]?.state;
  return tabState?.routes[tabState.index ?? 0]?.name ?? 'Journal';
}

/** The tabs of a wide window. It stands outside the navigator, so it stays beside pushed screens too. */
export function Rail({ navigation }: { navigation: RootNavigation }): ReactElement {
  const insets = useSafeAreaInsets();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  const selectedSection = useSyncExternalStore(subscribe, () => getSelectedSection(navigation));
  return (
    <ThemeContext value={COVER_THEME}>
      <View role="navigation" style={[styles.rail, { marginTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.emblem}>
            <Emblem size={48} />
          </View>
          <View role="tablist" aria-label="Sections" style={styles.tabs}>
            {TAB_NAMES.map((name) => (
              <TabButton
                key={name}
                isInRail
                label={name}
                icon={TAB_ICONS[name]}
                isSelected={name === selectedSection}
                onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
              />
            ))}
          </View>
          <TabButton
            isInRail
            label="Settings"
            icon={Settings}
            role="button"
            isSelected={selectedSection === 'Settings'}
            onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
          />
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  rail: { width: SIZES.rail, backgroundColor: COVER_THEME.colors.cover },
  content: { flexGrow: 1, paddingVertical: SPACING.md },
  emblem: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  tabs: { flexGrow: 1 },
});
