import { describe, expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/stand-ins/fake-device';
import { launchApp, setClock } from './support/test-app';
import { enterText, pressControl } from './support/user-actions';

const PAD_ORIGIN = { x: 20, y: 150 };

async function enterBirthDate(year, month, day) {
  await enterText('Year', year);
  await enterText('Month', month);
  await enterText('Day', day);
  await pressControl('Continue');
}

/** Only the first event locates the touch in the pad, as on Android once a finger has left it. */
async function drawStroke([locationX, locationY], ...points) {
  const pad = await screen.findByLabelText('Signature pad');
  const toPagePoint = (x, y) => ({ pageX: PAD_ORIGIN.x + x, pageY: PAD_ORIGIN.y + y });
  await fireEventAsync(pad, 'responderGrant', {
    nativeEvent: { locationX, locationY, ...toPagePoint(locationX, locationY) },
  });
  for (const [x, y] of points) await fireEventAsync(pad, 'responderMove', { nativeEvent: toPagePoint(x, y) });
  await fireEventAsync(pad, 'responderRelease');
}

function launchAtGate(region = 'US') {
  setClock('2025-06-01T12:00');
  return launchApp({ stopAt: 'ageGate', overrides: { device: createFakeDevice(region) } });
}

describe('Age gate', () => {
  test('an age of 20 with a US region is blocked', async () => {
    await launchAtGate('US');

    await enterBirthDate('2005', '1', '15');
    await pressControl('Yes, that is right');

    expect(await screen.findByText(/you cannot use this journal/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('it shows the health statement', async () => {
    await launchAtGate();

    expect(screen.getByText(/^Smoking causes cancer/)).toBeOnTheScreen();
  });

  test('a refusal survives a restart', async () => {
    const app = await launchAtGate();
    await enterBirthDate('2005', '1', '15');
    await pressControl('Yes, that is right');

    await app.launch();

    expect(screen.getByText(/you cannot use this journal/)).toBeOnTheScreen();
  });

  test('someone who comes of age stays admitted when the legal age later rises', async () => {
    const app = await launchAtGate('IE');
    await enterBirthDate('2009', '6', '1');
    await pressControl('Yes, that is right');

    for (const localTime of ['2027-06-01T12:00', '2028-02-01T12:00']) {
      setClock(localTime);
      await app.launch();
    }

    expect(screen.getByText('Your signature')).toBeOnTheScreen();
  });

  test('a slip is shown in words and can be corrected', async () => {
    await launchAtGate();
    await enterBirthDate('2015', '4', '23');
    expect(screen.getByText(/April 23, 2015/)).toBeOnTheScreen();

    await pressControl('Change it');
    await enterBirthDate('1975', '4', '23');

    expect(await screen.findByText('Your signature')).toBeOnTheScreen();
  });

  test('an age of 20 passes in Germany', async () => {
    await launchAtGate('DE');

    await enterBirthDate('2005', '1', '15');

    expect(await screen.findByText('Your signature')).toBeOnTheScreen();
  });

  test('an impossible date is a form error', async () => {
    await launchAtGate();

    await enterBirthDate('1978', '2', '30');

    expect(screen.getByRole('alert')).toHaveTextContent(/does not exist/);
  });
});

describe('Signature', () => {
  test('saving an empty pad is refused', async () => {
    const app = await launchApp({ stopAt: 'signature' });

    await pressControl('Save');

    expect(await screen.findByText(/Sign on the pad before saving/)).toBeOnTheScreen();
    expect(await app.getDatabase().profile.readAll()).toEqual([]);
  });

  test('a drawn signature leads to the Journal tab', async () => {
    await launchApp({ stopAt: 'signature' });

    await drawStroke([20, 100], [60, 30], [140, 90]);
    await pressControl('Save');

    expect(await screen.findByText('Your first page awaits')).toBeOnTheScreen();
  });

  test('Clear empties the pad', async () => {
    await launchApp({ stopAt: 'signature' });
    await drawStroke([20, 100], [60, 30], [140, 90]);

    await pressControl('Clear');
    await pressControl('Save');

    expect(await screen.findByText(/Sign on the pad before saving/)).toBeOnTheScreen();
  });

  test('a name can be typed instead', async () => {
    const app = await launchApp({ stopAt: 'signature' });

    await pressControl('Type a name instead');
    await enterText('Your name', 'A Collector');
    await pressControl('Save');

    await screen.findByText('Your first page awaits');
    expect(await app.getDatabase().profile.readAll()).toMatchObject([{ signature: { name: 'A Collector' } }]);
  });
});

describe('re-drawing the signature', () => {
  async function redrawSignature() {
    const app = await launchApp();
    await pressControl('Passport', 'tab');
    await pressControl('Settings');
    await pressControl('Re-draw signature');
    await drawStroke([20, 30], [120, 90]);
    return app;
  }

  test('Back asks before discarding the drawing', async () => {
    await redrawSignature();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Save stores the drawing and returns to Settings', async () => {
    const app = await redrawSignature();

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Settings' });
    expect(await app.getDatabase().profile.readAll()).toMatchObject([{ signature: { path: 'M0 0L100 60' } }]);
  });
});
