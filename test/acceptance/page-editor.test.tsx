import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { definePageDrafts } from '../../src/data/page-drafts';
import { createTombstone } from '../../src/domain/records/record';
import { buildCellarItemInput, buildCustomBlendInput, buildPageInput } from '../support/record-builders';
import { launchWithPages } from './support/launch-with-pages';
import { pickDateTime } from './support/pick-date-time';
import { createTestApp, launchApp, setClock } from './support/test-app';
import { enterText, pickBlend, pressControl, writePage } from './support/user-actions';

const FLAKE = 'Samuel Gawith Full Virginia Flake';
const FLAKE_ID = 'cat-0003';

describe('Autofill', () => {
  test('a catalog flake fills in leaf, country, cut and strength, and each can still be edited', async () => {
    const app = await launchApp();
    await pressControl('New Page');
    await pickBlend(FLAKE);

    await pressControl('Leaf: Virginia');
    await pressControl('Perique', 'checkbox');
    await pressControl('Done');
    await pressControl('Country: United Kingdom');
    await pressControl('Denmark', 'radio');
    await pressControl('Cut: Flake');
    await pressControl('Plug', 'radio');
    await pressControl('Strength 3 of 5');
    await pressControl('Strength 5 of 5', 'radio');
    await pressControl('4 of 5', 'radio');
    await pressControl('Save');

    await screen.findByLabelText(/^Stamp /);
    expect(await app.getDatabase().pages.readAll()).toMatchObject([
      { leaf: ['Virginia', 'Perique'], country: 'DK', cut: 'plug', strength: 5 },
    ]);
  });

  test('picking the same blend again keeps the edited facts', async () => {
    await launchWithPages({ cut: 'plug' });
    await pressControl(/^Nightcap/);
    await pressControl('Edit');

    await pressControl('Change blend');
    await pickBlend('Peterson Nightcap');

    expect(screen.getByLabelText('Cut: Plug')).toBeOnTheScreen();
  });

  test('a custom blend without facts takes those of its latest page', async () => {
    const app = await createTestApp();
    const blend = await app.getDatabase().customBlends.create(buildCustomBlendInput({ name: 'Jar Ends' }));
    await app.getDatabase().pages.create(buildPageInput({ blendId: blend.id, cut: 'plug' }));
    await app.launch();
    await pressControl('New Page');

    await pickBlend('Jar Ends');

    expect(screen.getByLabelText('Cut: Plug')).toBeOnTheScreen();
  });
});

describe('Stamping', () => {
  test('the 14th page of 2025 shows a stamp ending "-2025-014"', async () => {
    setClock('2025-06-01T12:00');
    await launchWithPages(
      ...Array.from({ length: 13 }, (_, index) => ({
        stampCode: `PET-2025-${String(index + 1).padStart(3, '0')}`,
      })),
    );

    await writePage(FLAKE);

    expect(screen.getByLabelText(/^Stamp SAM-2025-014/)).toBeOnTheScreen();
  });

  test('the number of a page deleted forever is not reused', async () => {
    setClock('2025-06-01T12:00');
    const app = await createTestApp();
    await app.getDatabase().pages.merge([createTombstone('purged', 'PET-2025-007')]);
    await app.launch();

    await writePage(FLAKE);

    expect(screen.getByLabelText(/^Stamp SAM-2025-008/)).toBeOnTheScreen();
  });

  test('a blend picked by its former name is stamped with that house', async () => {
    await launchApp();

    await writePage('Dunhill Nightcap');

    expect(screen.getByLabelText(/^Stamp DUN-\d{4}-001, Dunhill/)).toBeOnTheScreen();
  });
});

describe('Editing', () => {
  test('a changed date and wheels persist, and the stamp code is unchanged', async () => {
    const { app } = await launchWithPages({ tastedAt: '2025-03-02T20:15', stampCode: 'PET-2025-001' });
    await pressControl(/^Nightcap/);
    await pressControl('Edit');

    await pressControl(/^When: /);
    await pickDateTime('Date', new Date(2024, 11, 31));
    await pressControl('Done');
    await pressControl(/^Aroma: /);
    await pressControl(/^Tar 3/, 'radio');
    await pressControl('Taste & feel', 'radio');
    await pressControl('Body', 'tab');
    await pressControl(/^Full 2/, 'radio');
    await pressControl('Done');
    await pressControl('Save');
    await screen.findByLabelText(/^Stamp PET-2025-001.*31 DEC 2024/);
    await app.launch();

    expect(await app.getDatabase().pages.readAll()).toMatchObject([
      {
        tastedAt: '2024-12-31T20:15',
        flavors: { 'smoky.tar': 3, 'body.full': 2 },
        stampCode: 'PET-2025-001',
      },
    ]);
  });
});

describe('the page editor', () => {
  test('offers recent blends and open tins before anything is typed', async () => {
    const app = await createTestApp();
    const tins = [{ blendId: FLAKE_ID, openedAt: 'undated' }, { blendId: 'cat-0009' }];
    await app.getDatabase().cellarItems.saveMany({ creations: tins.map(buildCellarItemInput) });
    await app.getDatabase().pages.create(buildPageInput());
    await app.launch();

    await pressControl('New Page');

    const choices = within(await screen.findByLabelText('Blends')).getAllByRole('button');
    expect(choices.map(({ props }) => props.accessibilityLabel)).toEqual(['Peterson Nightcap', FLAKE]);
  });

  test('asks for a rating before saving', async () => {
    const app = await launchApp();
    await pressControl('New Page');
    await pickBlend(FLAKE);

    await pressControl('Save');

    expect(await screen.findByText('Choose a rating.')).toBeOnTheScreen();
    expect(await app.getDatabase().pages.readAll()).toEqual([]);
  });

  test('counts notes over the limit and keeps them whole', async () => {
    const notes = 'x'.repeat(4001);
    await launchApp();
    await pressControl('New Page');

    await enterText('Notes', notes);

    expect(screen.getByText('Too long: 4,001 of 4,000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
  });

  test('says beside Save that the notes are too long', async () => {
    await launchWithPages({});
    await pressControl(/^Nightcap/);
    await pressControl('Edit');
    await enterText('Notes', 'x'.repeat(4001));

    await pressControl('Save');

    expect(await screen.findByText('Shorten the notes to 4,000 characters.')).toBeOnTheScreen();
  });

  test('keeps a draft when the app is killed', async () => {
    const app = await launchApp();
    await pressControl('New Page');
    await enterText('Notes', 'Half a thou');

    await app.launch();
    await pressControl('Continue');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thou');
  });

  test('leaves no draft after a mere look at the wheels', async () => {
    await launchApp();
    await pressControl('New Page');
    await pressControl(/^Aroma: /);
    await pressControl('Done');

    await pressControl('Back');

    await screen.findByText('Your first page awaits');
    expect(screen.queryByText('You have an unfinished page.')).toBeNull();
  });

  test('starts a page on the chosen blend and keeps the draft about another', async () => {
    const { app } = await launchWithPages({});
    await pressControl('New Page');
    await pickBlend(FLAKE);
    await pressControl('Back');
    await pressControl(/^Nightcap/);
    await pressControl('About Peterson Nightcap', 'link');

    await pressControl('New Page');
    await pressControl('4 of 5', 'radio');

    const drafts = app.deviceStore.get(definePageDrafts(undefined));
    expect(drafts.map(({ values }) => values.blend.blendId)).toEqual(['cat-0001', FLAKE_ID]);
  });

  test('discards a draft on request', async () => {
    await launchApp();
    await pressControl('New Page');
    await enterText('Notes', 'Half a thou');
    await pressControl('Back');
    await pressControl('Continue');

    await pressControl('Start over');
    await pressControl('Discard');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  test('asks before discarding a half-typed custom blend', async () => {
    await launchApp();
    await pressControl('New Page');
    await enterText('Search for a blend', 'Jar Ends');
    await pressControl('Add as a custom blend');
    await enterText('House', 'Home mix');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('House')).toHaveDisplayValue('Home mix');
  });

  test("finds a custom Mélange d’Été by melange d'ete", async () => {
    await launchApp();
    await pressControl('New Page');
    await enterText('Search for a blend', 'Mélange d’Été');
    await pressControl('Add as a custom blend');
    await pressControl('Add blend');
    await pressControl('Change blend');

    await enterText('Search for a blend', "melange d'ete");

    expect(screen.getByRole('button', { name: 'Mélange d’Été' })).toBeOnTheScreen();
  });
});
