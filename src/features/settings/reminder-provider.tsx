import pLimit from 'p-limit';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { DeviceStore } from '../../data/device-store';
import { logError } from '../../data/error-log';
import { useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import type { Reminders } from '../../ports/reminders';
import { REMINDER } from './reminder-setting';

// One update at a time, so that the last change of the setting is the one that stays scheduled.
const enqueue = pLimit(1);

async function applyReminderSetting(reminders: Reminders, deviceStore: DeviceStore): Promise<void> {
  const { status, time } = deviceStore.get(REMINDER);
  if (status !== 'on') await reminders.cancelReminder();
  else if ((await reminders.getPermission()) === 'granted') await reminders.scheduleReminder(time);
  else deviceStore.set(REMINDER, { status: 'blocked', time });
}

/** Keeps the system's schedule equal to the setting, and turns the setting off once permission is withdrawn. */
export function ReminderProvider({ children }: { children: ReactNode }): ReactNode {
  const { reminders } = useServices();
  const deviceStore = useDeviceStore();
  const { status, time } = useDeviceValue(REMINDER);

  useEffect(() => {
    function updateSchedule(): void {
      enqueue(applyReminderSetting, reminders, deviceStore).catch((error) =>
        logError(deviceStore, 'Schedule reminder', error),
      );
    }
    updateSchedule();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && updateSchedule(),
    );
    return () => subscription.remove();
  }, [reminders, deviceStore, status, time]);

  return children;
}
