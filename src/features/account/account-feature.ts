import type { Feature } from '../../widgets/navigation/feature';
import { DeleteAccountScreen } from './delete-account-screen';
import { RefusedChangesScreen } from './refused-changes-screen';
import { requireServer } from './require-server';
import { SignInScreen } from './sign-in-screen';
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
  screens: {
    SignIn: { path: 'sign-in', title: 'Sign in', component: requireServer(SignInScreen) },
    RefusedChanges: {
      path: 'settings/not-synced',
      title: 'Not synced',
      component: requireServer(RefusedChangesScreen),
    },
    // Google Play's listing links to this path, so it must not change.
    DeleteAccount: {
      path: 'delete-account',
      title: 'Delete account and data',
      component: requireServer(DeleteAccountScreen),
    },
  },
  Provider: SyncProvider,
  Banner: SyncBanner,
};
