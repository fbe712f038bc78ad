import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../../widgets/navigation/use-app-navigation';
import { FEATURES } from '../features';
import { TAB_NAMES } from './tabs';

export const STACK_ROUTES = FEATURES.flatMap((feature) => Object.entries(feature.routes));

/** `getStateFromPath`, with the tab that a pushed screen belongs to selected under it. */
const getStateWithTab: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const pushedRoute = state?.routes[1];
  const tab = STACK_ROUTES.find(([name]) => name === pushedRoute?.name)?.[1].tab;
  if (!pushedRoute || !tab) return state;
  return { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, pushedRoute] };
};

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: ['tastingjournal://'],
  getStateFromPath: getStateWithTab,
  config: {
    // Puts the tabs under a screen that is opened by its URL, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TAB_NAMES.map((name) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(STACK_ROUTES.map(([name, { path }]) => [name, path])),
    },
  },
};
