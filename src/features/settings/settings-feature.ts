import type { Feature } from '../../widgets/navigation/feature';
import { CreditsScreen } from './credits-screen';
import { ErrorLogScreen } from './error-log-screen';
import { DamagedRecordsBanner } from './damaged-records-banner';
import { PrivacyScreen } from './privacy-screen';
import { ReminderProvider } from './reminder-provider';
import { SettingsScreen } from './settings-screen';

declare global {
  interface StackParams {
    Settings: undefined;
    Privacy: undefined;
    Credits: undefined;
    ErrorLog: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: {
    Settings: { path: 'settings', title: 'Settings', component: SettingsScreen },
    Privacy: { path: 'settings/privacy', title: 'Privacy', component: PrivacyScreen },
    Credits: { path: 'settings/credits', title: 'Credits', component: CreditsScreen },
    ErrorLog: { path: 'settings/error-log', title: 'Error log', component: ErrorLogScreen },
  },
  Provider: ReminderProvider,
  Banner: DamagedRecordsBanner,
};
