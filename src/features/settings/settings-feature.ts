import type { Feature } from '../../widgets/navigation/feature';
import { DamagedRecordsBanner } from './damaged-records-banner';
import { ReminderProvider } from './reminder-provider';

declare global {
  interface StackParams {
    Settings: undefined;
    Privacy: undefined;
    Credits: undefined;
    ErrorLog: undefined;
  }
}

export const settingsFeature: Feature = {
  routes: {
    Settings: { path: 'settings', title: 'Settings', tab: 'Passport' },
    Privacy: { path: 'settings/privacy', title: 'Privacy', tab: 'Passport' },
    Credits: { path: 'settings/credits', title: 'Credits', tab: 'Passport' },
    ErrorLog: { path: 'settings/error-log', title: 'Error log', tab: 'Passport' },
  },
  Provider: ReminderProvider,
  Banner: DamagedRecordsBanner,
};
