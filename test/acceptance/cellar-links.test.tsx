import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPageInput, buildPipeInput } from '../support/record-builders';
import { CLOCK_TIME, createCellarApp, finishItem, FULL_VIRGINIA_FLAKE_ID } from './support/cellar-actions';
import { setClock } from './support/test-app';
import { enterText, pickBlend, pressControl } from './support/user-actions';

beforeEach(() => setClock(CLOCK_TIME));

test('the page editor offers the open tin of its blend first', async () => {
  const app = await createCellarApp([
    { tinDate: '2010' },
    { tinDate: '2020', openedAt: 'undated' },
    { blendId: FULL_VIRGINIA_FLAKE_ID, openedAt: 'undated' },
  ]);
  await app.launch();
  await pressControl('New Page');
  await pickBlend('Peterson Nightcap');
  await pressControl(/^Tin: /);
  const options = screen.getAllByRole('radio', { name: /^50 g tin/ });
  expect(options.map((option) => option.props.accessibilityLabel)).toEqual([
    '50 g tin from 2020, open',
    '50 g tin from 2010, sealed',
  ]);
});

test('a new page says where its prefilled time, pipe and tin came from', async () => {
  const app = await createCellarApp([{ openedAt: 'undated' }]);
  const pipe = await app.getDatabase().pipes.create(buildPipeInput());
  await app.getDatabase().pages.create(buildPageInput({ pipeId: pipe.id }));
  await app.launch();
  await pressControl('New Page');
  await pickBlend('Peterson Nightcap');
  expect(screen.getByLabelText(/^When: Today, 12:/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pipe: Stanwell Billiard, Last used')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tin: 50 g tin, From cellar')).toBeOnTheScreen();
});

test('a page shows its tin and the age on that day, even after the tin is deleted', async () => {
  const app = await createCellarApp([{ tinDate: '2019-02-01', cellaredAt: '2025-01-01' }]);
  const [tin] = app.seededItems;
  await app
    .getDatabase()
    .pages.create(buildPageInput({ cellarItemId: tin.id, tastedAt: '2025-03-02T20:15' }));
  await app.getDatabase().cellarItems.setDeleted([tin.id], true);
  await app.launch();
  await pressControl(/^Nightcap/);
  expect(await screen.findByText('50 g tin')).toBeOnTheScreen();
  expect(screen.getByText('6 years 1 month')).toBeOnTheScreen();
});

test('blend detail shows the stock, the verdicts and the ratings against tin age', async () => {
  const app = await createCellarApp([{ tinDate: '2019-03-01', finishedAt: '2026', buyAgain: true }, {}, {}]);
  const page = buildPageInput({ cellarItemId: app.seededItems[0].id, tastedAt: '2025-03-02', rating: 5 });
  await app.getDatabase().pages.create(page);
  await app.launch();
  await pressControl(/^Nightcap/);
  await pressControl('About Peterson Nightcap', 'link');
  expect(await screen.findByLabelText('2 × 50 g · Sealed')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Finished 2026: Would buy again$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your rating against tin age: 6 years, 5 of 5 on 1 page')).toBeOnTheScreen();
});

test('editing only the notes keeps a finished tin, a deleted pipe, the wheels and the stamp', async () => {
  const app = await createCellarApp([{ openedAt: '2025-01-01' }]);
  const pipe = await app.getDatabase().pipes.create(buildPipeInput());
  const expectedFields = {
    pipeId: pipe.id,
    cellarItemId: app.seededItems[0].id,
    flavors: { 'smoky.tar': 2 },
    stampCode: 'PET-2025-014',
  };
  await app.getDatabase().pages.create(buildPageInput(expectedFields));
  await app.launch();
  await pressControl(/^Nightcap/);

  await pressControl('Tin: 50 g tin');
  await finishItem('Yes');
  await pressControl('Back');
  await pressControl('Pipe: Stanwell Billiard');
  await pressControl('Delete');
  await pressControl('Delete');
  await screen.findByLabelText(/^Stamp /);

  await pressControl('Edit');
  expect(await screen.findByLabelText('Tin: 50 g tin, finished')).toBeOnTheScreen();
  await enterText('Notes', 'Rounder than I remembered.');
  await pressControl('Save');
  await screen.findByText('Rounder than I remembered.');
  expect(app.getDatabase().pages.getSnapshot().active).toMatchObject([expectedFields]);
});
