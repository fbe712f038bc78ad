import type { Feature } from '../../widgets/navigation/feature';
import { SyncBanner } from './sync-banner';
import { SyncProvider } from './sync-provider';

declare global {
  interface StackParams {
    SignIn: undefined;
    RefusedChanges: undefined;
    DeleteAccount: undefined;
  }
}

export const accountFeature: Feature = {
  routes: {
    SignIn: { path: 'sign-in', title: 'Sign in' },
    RefusedChanges: { path: 'settings/not-synced', title: 'Not synced', tab: 'Passport' },
    // Google Play's listing links to this path, so it must not change.
    DeleteAccount: { path: 'delete-account', title: 'Delete account and data' },
  },
  Provider: SyncProvider,
  Banner: SyncBanner,
};
