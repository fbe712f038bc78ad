import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { createStylesHook } from '../../ui/theme/theme-context';
import { FEATURES } from '../features';
import { TabButton } from './tab-button';
import { TAB_ICONS, TAB_NAMES } from './tabs';

/** The features' banners, and below them the tabs, unless the rail shows those. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      {FEATURES.map(({ Banner }, index) => Banner && <Banner key={index} />)}
      {!isWide && (
        <View role="tablist" aria-label="Sections" style={styles.tabs}>
          {TAB_NAMES.map((name, index) => (
            <TabButton
              key={name}
              label={name}
              icon={TAB_ICONS[name]}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule },
}));
