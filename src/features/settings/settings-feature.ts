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
    Settings: { path: 'settings', title: 'Settings' },
    Privacy: { path: 'settings/privacy', title: 'Privacy' },
    Credits: { path: 'settings/credits', title: 'Credits' },
    ErrorLog: { path: 'settings/error-log', title: 'Error log' },
  },
  Provider: ReminderProvider,
  Banner: DamagedRecordsBanner,
};
