import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPageInput, buildPipeInput } from '../support/record-builders';
import { createTestApp, launchApp, setClock } from './support/test-app';
import { enterText, pressControl } from './support/user-actions';

beforeEach(() => setClock('2027-06-15T12:00'));

async function startPipeForm() {
  const app = await launchApp();
  await pressControl('Rack', 'tab');
  await pressControl('Add Pipe');
  await enterText('Maker', 'Castello');
  return app;
}

async function openPipe(seed = async () => {}) {
  const app = await createTestApp();
  const pipe = await app.getDatabase().pipes.create(buildPipeInput());
  await seed(app.getDatabase(), pipe);
  await app.launch();
  await pressControl('Rack', 'tab');
  await pressControl(/^Stanwell Billiard/);
  return app;
}

test('a pipe is saved with its provenance, a vague date and a price as typed', async () => {
  const app = await startPipeForm();
  await pressControl('Dublin');
  await pressControl('Show', 'radio');
  await enterText('Acquired', 'May 2016');
  await enterText('Price', '1,250.00');

  await pressControl('Save');

  await screen.findByText('Castello Dublin');
  expect(await app.getDatabase().pipes.readAll()).toMatchObject([
    { provenance: 'show', acquiredAt: '2016-05', price: { minorUnits: 125000, currency: 'USD' } },
  ]);
});

test('an impossible date gets a message and keeps the form', async () => {
  await startPipeForm();
  await enterText('Acquired', '2/30/2021');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Maker')).toHaveDisplayValue('Castello');
});

test('when photo permission is denied, the pipe is saved without a photo', async () => {
  const app = await startPipeForm();
  app.photos.result = { kind: 'denied' };

  await pressControl('Add a photo');
  await screen.findByText(/Access to photos was not allowed/);
  await pressControl('Save');

  await screen.findByText('1 pipe');
  expect(await app.getDatabase().pipes.readAll()).toMatchObject([{ maker: 'Castello', photoId: null }]);
});

test('Save is disabled until the photo is scaled, so the pipe is saved with it', async () => {
  const app = await startPipeForm();
  let resolvePhoto;
  app.photos.pickPhoto = () => new Promise((resolve) => (resolvePhoto = resolve));
  await pressControl('Add a photo');
  expect(screen.getByLabelText('Save')).toBeDisabled();

  resolvePhoto({ kind: 'picked', base64: 'bmV3' });
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await pressControl('Save');

  await screen.findByText('1 pipe');
  const [photo] = await app.getDatabase().photos.readAll();
  expect(await app.getDatabase().pipes.readAll()).toMatchObject([{ photoId: photo.id }]);
});

test('a replaced photo is deleted forever', async () => {
  const app = await openPipe(async (database, pipe) => {
    await database.pipes.update(pipe, { photoId: (await database.photos.create({ base64: 'b2xk' })).id });
  });
  app.photos.result = { kind: 'picked', base64: 'bmV3' };
  await pressControl('Edit');

  await pressControl('Replace photo');
  await pressControl('Save');

  await screen.findByText('Its pages');
  expect(await app.getDatabase().photos.readAll()).toMatchObject([{ base64: 'bmV3' }, { isPurged: true }]);
});

test('Cancel asks before discarding', async () => {
  await startPipeForm();

  await pressControl('Cancel');
  await pressControl('Discard');

  expect(await screen.findByText('Your rack is empty')).toBeOnTheScreen();
});

test('a pipe’s screen lists the blends rated best in it', async () => {
  await openPipe(async (database, pipe) => {
    const pages = [{ rating: 3 }, { rating: 4 }, { blendId: 'cat-0003', rating: 5 }];
    await database.pages.saveMany({
      creations: pages.map((page) => buildPageInput({ ...page, pipeId: pipe.id })),
    });
  });

  const rows = await screen.findAllByRole('button', { name: /of 5 · / });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Samuel Gawith Full Virginia Flake: 5 of 5 · 1 page',
    'Peterson Nightcap: 3.5 of 5 · 2 pages',
  ]);
});

test('a pipe that is given away leaves the count and stays in the list', async () => {
  await openPipe();

  await pressControl('Sold, traded or given away');
  await pressControl('Given away', 'radio');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Undo' });
  await pressControl('Back');

  expect(await screen.findByText('0 pipes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Stanwell Billiard, Given away/ })).toBeOnTheScreen();
});
