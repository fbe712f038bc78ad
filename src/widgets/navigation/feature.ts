import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';

/** On a wide window, a tab's parameter selects what its detail pane shows. */
export type TabParams = {
  Journal: { pageId?: string } | undefined;
  Cellar: { itemId?: string } | undefined;
  Rack: { pipeId?: string } | undefined;
  Palate: { familyId?: string } | undefined;
  Passport: { year?: string } | undefined;
};

declare global {
  /**
   * The parameters of every pushed screen, all strings because they are part of its URL. Each feature adds its own
   * screens by declaration merging, so features navigate to one another without importing one another.
   */
  interface StackParams {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  }
}

export interface ScreenProps<Name extends keyof StackParams> {
  route: { params: StackParams[Name] };
}

export interface TabProps<Name extends keyof TabParams> {
  route: { params?: TabParams[Name] };
}

export interface RouteDefinition {
  /** The URL pattern, such as `pages/:pageId`. */
  path: string;
  /** The browser tab's title. */
  title: string;
  /** The tab under the screen when its URL opens it. Defaults to Journal. */
  tab?: keyof TabParams;
}

/** What a feature adds to the shell. */
export interface Feature {
  routes: Partial<Record<keyof StackParams, RouteDefinition>>;
  /** Wraps the navigator for as long as the journal is open, to run work in the background. */
  Provider?: ComponentType<{ children: ReactNode }>;
  /** Mounted above the tab bar for as long as the journal is open. Renders a `Banner` or nothing. */
  Banner?: ComponentType;
}
