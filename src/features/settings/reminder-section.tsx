import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { DateTimeField } from '../../ui/fields/date-time-field';
import { SwitchRow } from '../../ui/fields/switch-row';
import { Stack } from '../../ui/layout/stack';
import { Notice } from '../../ui/primitives/notice';
import { REMINDER } from './reminder-setting';
import { SettingsSection } from './settings-section';

/** A web page cannot open the browser's settings. */
const OPEN_SETTINGS_ACTION = Platform.select({
  native: { label: 'Open settings', onPress: () => void Linking.openSettings() },
});

export function ReminderSection(): ReactElement {
  const { reminders } = useServices();
  const deviceStore = useDeviceStore();
  const { locale } = usePreferences();
  const { status, time } = useDeviceValue(REMINDER);

  const changeTime = useAction('Change reminder time', (newTime: string) =>
    deviceStore.set(REMINDER, { status, time: newTime }),
  );
  const toggle = useAction('Toggle reminder', async (isOn: boolean) => {
    if (!isOn) return deviceStore.set(REMINDER, { status: 'off', time });
    const permission = await reminders.requestPermission();
    deviceStore.set(REMINDER, { status: permission === 'granted' ? 'on' : 'blocked', time });
  });

  return (
    <SettingsSection title="Reminder">
      <Stack>
        <SwitchRow
          icon={Bell}
          label="Daily reminder"
          description={
            reminders.isOnlyWhileOpen
              ? 'A browser can remind you only while the journal is open.'
              : 'One quiet notification. It mentions only your journal.'
          }
          isOn={status === 'on'}
          onChange={toggle.run}
        />
        {status === 'on' && (
          <DateTimeField
            label="Reminder time"
            mode="time"
            locale={locale}
            value={time}
            onChange={changeTime.run}
          />
        )}
        {status === 'blocked' && (
          <Notice message="Allow notifications in system settings" action={OPEN_SETTINGS_ACTION} />
        )}
        <Notice isError message={toggle.error ?? changeTime.error} />
      </Stack>
    </SettingsSection>
  );
}
