import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createTombstone } from '../../src/domain/records/record';
import {
  buildCellarItemInput,
  buildCustomBlendInput,
  buildPage,
  buildPageInput,
} from '../support/record-builders';
import { launchWithPages } from './support/launch-with-pages';
import { createTestApp } from './support/test-app';
import { enterText, pressControl, writePage } from './support/user-actions';

const FLAKE_ID = 'cat-0003';

function listShownBlends() {
  return screen
    .queryAllByRole('button', { name: /, rated \d of 5$/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('an empty journal leads a returning collector to sign-in', async () => {
  await launchWithPages();

  await pressControl('I already have a journal');
  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('the journal list', () => {
  const flakePage = { blendId: FLAKE_ID, rating: 5, notes: 'Crème brûlée', flavors: { 'driedFruit.fig': 2 } };

  test.each(['full virginia', 'gawith', 'fig', 'CREME'])('finds a page by "%s"', async (query) => {
    await launchWithPages({}, flakePage);

    await enterText('Search the journal', query);

    expect(listShownBlends()).toEqual(['Full Virginia Flake']);
  });

  test.each([
    ['Rating', 'Rated 4'],
    ['Style', 'English'],
  ])('filters by %s', async (filterName, optionName) => {
    await launchWithPages({}, flakePage);

    await pressControl('Filters');
    await pressControl(filterName);
    await pressControl(optionName, 'radio');

    expect(listShownBlends()).toEqual(['Nightcap']);
  });
});

describe('deleting', () => {
  async function deletePageAndOpenTrash() {
    const { app, pages } = await launchWithPages({ notes: 'Private words' }, { blendId: FLAKE_ID });
    await pressControl(/^Nightcap/);
    await pressControl('Delete');
    await pressControl('Delete');
    await screen.findByRole('heading', { name: 'Journal' });
    expect(listShownBlends()).toEqual(['Full Virginia Flake']);
    await pressControl('Recently deleted');
    return { app, pageId: pages[0].id };
  }

  test('a deleted page can be restored', async () => {
    await deletePageAndOpenTrash();

    await pressControl('Restore Peterson Nightcap');
    await screen.findByText('Nothing deleted');
    await pressControl('Back');

    expect(listShownBlends()).toContain('Nightcap');
  });

  test('Delete forever keeps only the stamp code', async () => {
    const { app, pageId } = await deletePageAndOpenTrash();

    await pressControl('Delete forever: Peterson Nightcap');
    await pressControl('Delete forever');

    await screen.findByText('Nothing deleted');
    expect(await app.getDatabase().pages.readByIds([pageId])).toEqual([
      createTombstone(pageId, 'PET-2025-001'),
    ]);
  });

  test('identical tins are restored together', async () => {
    const app = await createTestApp();
    const { cellarItems } = app.getDatabase();
    const tins = await cellarItems.saveMany({ creations: [buildCellarItemInput(), buildCellarItemInput()] });
    await cellarItems.setDeleted(
      tins.map(({ id }) => id),
      true,
    );
    await app.launch();
    await pressControl('Cellar', 'tab');
    await pressControl('Recently deleted');

    await pressControl('Restore Peterson Nightcap');

    await screen.findByText('Nothing deleted');
    expect(app.getDatabase().cellarItems.getSnapshot().active).toHaveLength(2);
  });

  test('a page keeps the name of its deleted custom blend', async () => {
    const app = await createTestApp();
    const blend = await app.getDatabase().customBlends.create(buildCustomBlendInput({ name: 'Jar Ends' }));
    await app.getDatabase().pages.create(buildPageInput({ blendId: blend.id }));
    await app.getDatabase().customBlends.setDeleted([blend.id], true);

    await app.launch();

    expect(listShownBlends()).toEqual(['Jar Ends']);
  });
});

test('choosing the other version of the notes asks before it erases the first', async () => {
  const app = await createTestApp();
  const page = {
    ...buildPage(),
    notes: { older: 'Older words', newer: 'Newer words' },
    editTimes: { 'notes.newer': 1 },
  };
  await app.getDatabase().pages.merge([page]);
  await app.launch();
  await pressControl(/^Nightcap/);

  await pressControl('Use this one');
  await pressControl('Erase it');

  await waitFor(() => expect(screen.queryByText('Newer words')).toBeNull());
  expect(screen.getByText('Older words')).toBeOnTheScreen();
});

describe('blend detail', () => {
  test('shows where the blend is made, its estimated profile and the owner’s pages', async () => {
    await launchWithPages({ notes: 'Tar and cedar.' });
    await pressControl(/^Nightcap/);

    await pressControl('About Peterson Nightcap', 'link');

    expect(await screen.findByText('By Scandinavian Tobacco Group')).toBeOnTheScreen();
    expect(screen.getByText('Estimated profile')).toBeOnTheScreen();
    expect(listShownBlends()).toEqual(['Nightcap']);
  });

  test('says "Believed" when the place is unconfirmed', async () => {
    await launchWithPages({ blendId: 'cat-0007' });
    await pressControl(/^Original/);

    await pressControl('About Captain Black Original', 'link');

    expect(await screen.findByText('Believed made in')).toBeOnTheScreen();
  });

  test('explains a cut when it is tapped', async () => {
    await launchWithPages({});
    await pressControl(/^Nightcap/);
    await pressControl('About Peterson Nightcap', 'link');

    await pressControl('Cut: Ribbon');

    expect(await screen.findByText(/^Loose leaf cut into narrow strips/)).toBeOnTheScreen();
  });

  test('renames a custom blend', async () => {
    const app = await createTestApp();
    await app.getDatabase().customBlends.create(buildCustomBlendInput({ name: 'Jar Ends' }));
    await app.launch();
    await writePage('Jar Ends');
    await pressControl('About Jar Ends', 'link');

    await pressControl('Edit blend');
    await enterText('Name', 'Jar Ends No. 2');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Jar Ends No. 2' })).toBeOnTheScreen();
  });
});
