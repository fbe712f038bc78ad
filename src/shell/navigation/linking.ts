import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../../widgets/navigation/use-app-navigation';
import { FEATURES } from '../features';
import { TAB_NAMES } from './tabs';

export const STACK_ROUTES = FEATURES.flatMap((feature) => Object.entries(feature.routes));

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: ['tastingjournal://'],
  config: {
    // Puts the tabs under a screen that is opened by its URL, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TAB_NAMES.map((name) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(STACK_ROUTES.map(([name, { path }]) => [name, path])),
    },
  },
};
