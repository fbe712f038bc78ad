import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import type { RecordInput } from '../../src/domain/records/edit';
import type { CellarItem } from '../../src/domain/records/schemas';
import { CLOCK_TIME, createCellarApp, finishItem, FULL_VIRGINIA_FLAKE_ID } from './support/cellar-actions';
import { setClock } from './support/test-app';
import { enterText, pickBlend, pressControl } from './support/user-actions';

beforeEach(() => setClock(CLOCK_TIME));

function toDollars(amount: number) {
  return { minorUnits: amount * 100, currency: 'USD' };
}

async function launchCellar(items: Partial<RecordInput<CellarItem>>[] = []) {
  const app = await createCellarApp(items);
  await app.launch();
  await pressControl('Cellar', 'tab');
  return app;
}

async function submitNewItem(fields: Record<string, string>) {
  await pressControl('Add Item');
  await pickBlend('Peterson Nightcap');
  await pressControl('50 g');
  for (const [label, text] of Object.entries(fields)) await enterText(label, text);
  await pressControl('Save');
}

/** Retries, because the list follows a write or a filter in a later render. */
async function expectRowLabels(expectedLabels: unknown[]) {
  await waitFor(() => {
    const rows = screen.getAllByRole('button', { name: /, value / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(expectedLabels);
  });
}

test('Aging badge: an item cellared 366 days ago has the badge and sorts first under "Aged longest"', async () => {
  await launchCellar([{ blendId: FULL_VIRGINIA_FLAKE_ID, cellaredAt: '2026-06-16' }]);
  await pressControl(/^Sort: /);
  await pressControl('Name', 'radio');
  await submitNewItem({ 'Cellared date': '14 June 2026' });
  await pressControl('Sort: Name');
  await pressControl('Aged longest', 'radio');
  await expectRowLabels([
    'Nightcap, 1 × 50 g, Peterson, 1 year, 1 year+, value unknown',
    'Full Virginia Flake, 1 × 50 g, Samuel Gawith, 11 months, value unknown',
  ]);
  expect(screen.getByText('1 year+')).toBeOnTheScreen();
});

test('Finishing: answering No finishes an open item and takes its value from the total', async () => {
  const app = await launchCellar([
    { openedAt: '2027-01-01', value: toDollars(18) },
    { value: toDollars(30) },
  ]);
  expect(await screen.findByLabelText('Total value: $48')).toBeOnTheScreen();
  await pressControl(/^Nightcap, 1 × 50 g, Open/);
  await finishItem('No');
  await pressControl('Back');
  expect(await screen.findByLabelText('Total value: $30')).toBeOnTheScreen();
  expect(app.listItems()).toContainEqual(
    expect.objectContaining({ finishedAt: '2027-06-15', buyAgain: false }),
  );
});

test('six tins of 50 g at 12 each, one then opened, are 6 tins, 300 g, $72 and five sealed', async () => {
  await launchCellar();
  await submitNewItem({ 'How many': '6', Cost: '12' });
  await pressControl(/^Nightcap, 6 × 50 g/);
  await pressControl('Open one');
  await screen.findByText('Marked as open.');
  await pressControl('Back');
  expect(await screen.findByText('Cost $72 · 5 sealed, 1 open')).toBeOnTheScreen();
  for (const label of ['Tins: 6', 'Weight: 300 g', 'Total value: $72']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a $20 tin is still $20 in Germany, and is not added to a €15 tin', async () => {
  const app = await createCellarApp([{ cost: toDollars(20) }]);
  Object.assign(app.device, { region: 'DE', currency: 'EUR' });
  await app.launch();
  await pressControl('Cellar', 'tab');
  await submitNewItem({ Cost: '15,00' });
  // The position of the symbols depends on the runtime's locale data.
  expect(
    await screen.findByLabelText(/^Total value: (US\$20 and €15|20\sUS\$ and 15\s€)$/),
  ).toBeOnTheScreen();
});

test('a cost is saved in the currency that is chosen for it', async () => {
  const app = await launchCellar([{ cost: toDollars(15), value: toDollars(30) }]);
  await pressControl(/^Nightcap/);
  await pressControl('Edit');
  await pressControl('Currency of the cost: USD');
  await pressControl(/^EUR/, 'radio');
  await pressControl('Save');
  await screen.findByText('Its pages');
  expect(app.listItems()).toMatchObject([
    { cost: { minorUnits: 1500, currency: 'EUR' }, value: toDollars(30) },
  ]);
});

test.each([
  ['Current value', '-5', 'Enter an amount that is not negative'],
  ['Weight', '0', 'Enter a weight greater than 0'],
  ['Cellared date', '31 Feb 2020', 'That date does not exist'],
  ['Opened date', '2018', 'That is before the purchase date'],
])('%s of "%s" shows an error and keeps the rest of the form', async (label, text, message) => {
  const app = await launchCellar();
  await submitNewItem({ Cost: '12,50', 'Purchase date': '2019', [label]: text });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('12,50');
  expect(app.listItems()).toEqual([]);
});

test('undoing a finish returns the item to the total', async () => {
  await launchCellar([{ cost: toDollars(18) }]);
  await pressControl(/^Nightcap/);
  await finishItem('Yes');
  await pressControl('Undo');
  await pressControl('Back');
  expect(await screen.findByLabelText('Total value: $18')).toBeOnTheScreen();
});

test.each([
  ['All 3', ['Closet', 'Closet', 'Closet']],
  ['Just one', ['', '', 'Closet']],
])('an edit of a row applies to "%s"', async (scope, expectedLocations) => {
  const app = await launchCellar([{}, {}, {}]);
  await pressControl(/^Nightcap, 3 × 50 g/);
  await pressControl('Edit');
  await pressControl(scope, 'radio');
  await enterText('Location', 'Closet');
  await pressControl('Save');
  await screen.findByText('Its pages');
  expect(
    app
      .listItems()
      .map(({ location }) => location)
      .sort(),
  ).toEqual(expectedLocations);
});

test('the totals follow the filter', async () => {
  await launchCellar([
    { location: 'Closet', cost: toDollars(12) },
    { location: 'Closet' },
    { cost: toDollars(30) },
  ]);
  await pressControl('Filters');
  await pressControl('Location');
  await pressControl('Closet', 'radio');
  expect(await screen.findByLabelText('Total value: $12')).toBeOnTheScreen();
  expect(screen.getByText('1 item has no value')).toBeOnTheScreen();
});

test('the location filter keeps its name after its last item is moved', async () => {
  await launchCellar([{ location: 'Closet' }]);
  await pressControl('Filters');
  await pressControl('Location');
  await pressControl('Closet', 'radio');
  await pressControl('Select');
  await pressControl('Select all');
  await pressControl('Move');
  await enterText('New location', 'Attic');
  await pressControl('Move');
  await screen.findByText('No items match');
  expect(screen.getByLabelText('Location: Closet')).toBeOnTheScreen();
});

test('the history filters to a buy-again list', async () => {
  await launchCellar([
    { finishedAt: '2026-03-01', buyAgain: true },
    { blendId: FULL_VIRGINIA_FLAKE_ID, finishedAt: '2026-04-01', buyAgain: false },
  ]);
  await pressControl('History');
  await pressControl('Buy again', 'radio');
  await expectRowLabels([expect.stringMatching(/^Nightcap, .*Mar 2026, Buy again/)]);
});

test('a bag that is split into jars keeps its weight, cost and age', async () => {
  await launchCellar([{ container: 'bag', grams: 500, cost: toDollars(60), cellaredAt: '2025-06-15' }]);
  await pressControl(/^Nightcap/);
  await pressControl('Split into jars');
  await enterText('How many jars', '4');
  await pressControl('Split');
  await screen.findByText('4 × 125 g jar');
  await pressControl('Back');
  await expectRowLabels(['Nightcap, 4 × 125 g, Peterson, 2 years, 1 year+, value $60, cost $60']);
});

test('a traded tin moves from the totals to the history', async () => {
  await launchCellar([{ cost: toDollars(12) }, { cost: toDollars(12) }]);
  await pressControl(/^Nightcap/);
  await pressControl('Sold, traded or given away');
  await pressControl('Traded', 'radio');
  await pressControl('Save');
  await screen.findByText('Traded Jun 15, 2027');
  await pressControl('Back');
  expect(await screen.findByLabelText('Total value: $12')).toBeOnTheScreen();
  await pressControl('History');
  await expectRowLabels([expect.stringMatching(/^Nightcap, 1 × 50 g, Traded/)]);
});

test('a whole row can be sold at once', async () => {
  const app = await launchCellar([{}, {}]);
  await pressControl(/^Nightcap/);
  await pressControl('Sold, traded or given away');
  await pressControl('All 2', 'radio');
  await pressControl('Save');
  await screen.findByText('Sold Jun 15, 2027');
  expect(app.listItems().map(({ disposal }) => disposal?.kind)).toEqual(['sold', 'sold']);
});

test.each([
  ['Move', 'New location', 'Attic', 'Nightcap, 2 × 50 g, Peterson, Attic, value unknown'],
  ['Revalue', 'Current value', '25', 'Nightcap, 2 × 50 g, Peterson, value $50'],
])('%s changes the selected rows alone', async (action, fieldLabel, text, expectedRow) => {
  await launchCellar([{}, {}, { grams: 100, cellaredAt: '2027-06-14' }]);
  await pressControl('Select');
  await pressControl(/^Nightcap, 2 × 50 g/, 'checkbox');
  await pressControl(action);
  await enterText(fieldLabel, text);
  await pressControl(action);
  await expectRowLabels(['Nightcap, 1 × 100 g, Peterson, 1 day, value unknown', expectedRow]);
});

test('cancelling a move asks before it discards the typed location', async () => {
  await launchCellar([{}]);
  await pressControl('Select');
  await pressControl('Select all');
  await pressControl('Move');
  await enterText('New location', 'Attic');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('New location')).toHaveDisplayValue('Attic');
});

test('deleting a selection excludes rows that the search hides', async () => {
  const app = await launchCellar([{}, { blendId: FULL_VIRGINIA_FLAKE_ID }]);
  await pressControl('Select');
  await pressControl('Select all');
  await enterText('Search the cellar', 'nightcap');
  await screen.findByText('1 selected');
  await pressControl('Delete');
  await screen.findByText('Delete 1 item?');
  await pressControl('Delete');
  await screen.findByText('Select');
  expect(app.listItems()).toMatchObject([{ blendId: FULL_VIRGINIA_FLAKE_ID }]);
});
