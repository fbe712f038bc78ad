import { describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { ERROR_LOG, logError } from '../../src/data/error-log';
import { PROFILE_ID } from '../../src/domain/records/schemas';
import { launchApp, setClock } from './support/test-app';
import { pickDateTime } from './support/pick-date-time';
import { pressControl, setSwitch } from './support/user-actions';

async function openSettings() {
  await pressControl('Passport', 'tab');
  await pressControl('Settings');
}

async function launchWithReminder() {
  const app = await launchApp();
  await openSettings();
  await setSwitch('Daily reminder', true);
  await screen.findByRole('switch', { name: 'Daily reminder', checked: true });
  return app;
}

describe('Reminder permission', () => {
  test('when it is denied, the toggle turns off and the message shows', async () => {
    const app = await launchApp();
    app.reminders.permission = 'denied';
    await openSettings();

    await setSwitch('Daily reminder', true);

    expect(await screen.findByText('Allow notifications in system settings')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  test('when it is withdrawn, the toggle is off at the next start', async () => {
    const app = await launchWithReminder();
    app.reminders.permission = 'denied';

    await app.launch();
    await openSettings();

    await waitFor(() => expect(app.reminders.scheduledTime).toBeNull());
    expect(await screen.findByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });
});

test('a reminder is scheduled for a time already past today', async () => {
  setClock('2025-06-01T23:00');

  const app = await launchWithReminder();

  await waitFor(() => expect(app.reminders.scheduledTime).toBe('20:00'));
});

test('changing the time reschedules the reminder', async () => {
  const app = await launchWithReminder();

  await pickDateTime('Reminder time', new Date(2025, 0, 15, 7, 30));

  await waitFor(() => expect(app.reminders.scheduledTime).toBe('07:30'));
});

test('the chosen units are saved in the profile', async () => {
  const app = await launchApp();
  await openSettings();

  await pressControl('Units: Ounces and pounds');
  await pressControl('Grams and kilograms', 'radio');

  await screen.findByRole('button', { name: 'Units: Grams and kilograms' });
  expect(await app.getDatabase().profile.readAll()).toMatchObject([{ weightSystem: 'metric' }]);
});

test('a long list of options starts with the current choice', async () => {
  const app = await launchApp();
  await app.getDatabase().profile.setFields([PROFILE_ID], { currency: 'SEK' });
  await openSettings();

  await pressControl(/^Currency: SEK/);

  expect(screen.getAllByRole('radio')[0]).toBeChecked();
});

test('a crash is logged on the device and shows a way back', async () => {
  const app = await launchApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(app.reminders, 'isOnlyWhileOpen', {
    get() {
      throw new Error('Failure while rendering');
    },
  });

  await openSettings();
  await pressControl('Back to the journal');

  consoleError.mockRestore();
  expect(await screen.findByText('Your first page awaits')).toBeOnTheScreen();
  expect(app.deviceStore.get(ERROR_LOG)[0].detail).toContain('Failure while rendering');
});

test('the error log lists a logged error', async () => {
  const app = await launchApp();
  logError(app.deviceStore, 'Save page', new Error('Failure while saving'));
  await openSettings();

  await pressControl('Error log');

  expect(await screen.findByText(/Failure while saving/)).toBeOnTheScreen();
});

test('the dark appearance survives a restart', async () => {
  const app = await launchApp();
  await openSettings();
  await pressControl('Appearance: Same as device');
  await pressControl('Dark', 'radio');

  await app.launch();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('Settings shows the health statement', async () => {
  await launchApp();

  await openSettings();

  expect(await screen.findByText(/^Smoking causes cancer/)).toBeOnTheScreen();
});

test('Credits names the source of the catalog', async () => {
  await launchApp();
  await openSettings();

  await pressControl('Credits');

  expect(await screen.findByText(/TabacWiki/)).toBeOnTheScreen();
});
