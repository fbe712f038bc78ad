import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import { buildCellarItemInput, buildPageInput } from '../support/record-builders';
import { createTestApp, setClock } from './support/test-app';
import { pressControl, setSwitch } from './support/user-actions';

const ENGLISH_FLAVORS = { 'smoky.tar': 3, 'woody.cedar': 2, 'body.full': 2 };
const ENGLISH_PAGES = ['cat-0001', 'cat-0002', 'cat-0005'].map((blendId) => ({
  blendId,
  flavors: ENGLISH_FLAVORS,
}));
const EXPLORER_PAGES = [
  { tastedAt: '2025-03-02', leaf: ['Virginia', 'Latakia', 'Oriental', 'Perique'] },
  { tastedAt: '2025-05-22', leaf: ['Burley'], stampCode: 'PET-2025-002' },
];

async function launchWithPages(pageFields, tabName) {
  const app = await createTestApp();
  await app.getDatabase().pages.saveMany({ creations: pageFields.map(buildPageInput) });
  await app.launch();
  await pressControl(tabName, 'tab');
  return app;
}

/** The test renderer computes no layout, so the event that starts PNG rendering is sent here. */
async function layOutPreview() {
  await fireEventAsync(
    await screen.findByRole('img', { name: /^(Year recap for|Share image of)/ }),
    'layout',
  );
}

beforeEach(() => setClock('2025-06-01T12:00'));

describe('Palate', () => {
  test.each([
    ['Record 3 rated pages to see your palate', [{}, {}, { rating: null }]],
    ['No flavors recorded yet', [{}, {}, {}]],
    ['No page with flavors is rated above 2', ENGLISH_PAGES.map((page) => ({ ...page, rating: 2 }))],
  ])('says "%s" when that is why it has no chart', async (expected, pageFields) => {
    await launchWithPages(pageFields, 'Palate');
    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  test('summarizes the charts in one sentence', async () => {
    await launchWithPages(ENGLISH_PAGES, 'Palate');
    expect(screen.getByText('You lean toward smoky and woody notes, with a full body.')).toBeOnTheScreen();
  });

  test('expands to the score of every family', async () => {
    await launchWithPages(ENGLISH_PAGES, 'Palate');
    await pressControl('Aroma: All 17');
    await pressControl('Taste & feel: All 7');
    expect(screen.getAllByRole('button', { name: / \d+%$/ })).toHaveLength(24);
  });

  test('a family leads to its notes and pages', async () => {
    await launchWithPages(ENGLISH_PAGES, 'Palate');
    await pressControl('Woody 67%');
    expect(screen.getByText('Cedar · 3 pages')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /rated 4 of 5$/ })).toHaveLength(3);
  });
});

describe('Recommendations', () => {
  test('Recommendations: with 3 rated English pages, each English card names one of them', async () => {
    await launchWithPages(ENGLISH_PAGES, 'Palate');
    await pressControl('English', 'radio');
    const reason =
      /^Because you enjoyed (Peterson Nightcap|Peterson My Mixture 965|Samuel Gawith Squadron Leader)$/;
    expect(screen.getAllByText(/^Because you enjoyed/)).toHaveLength(10);
    expect(screen.getAllByText(reason)).toHaveLength(10);
  });

  test('the style filter replaces the cards with blends of that style', async () => {
    await launchWithPages(ENGLISH_PAGES, 'Palate');
    await pressControl('Choose from: All blends');
    await pressControl('Still made', 'radio');
    await pressControl('Burley', 'radio');
    expect(screen.getAllByLabelText(/Burley\. Because you enjoyed/)).toHaveLength(10);
  });

  test('"In my cellar" recommends an owned blend, and its card leads to it', async () => {
    const app = await launchWithPages(ENGLISH_PAGES, 'Palate');
    await act(() => app.getDatabase().cellarItems.create(buildCellarItemInput({ blendId: 'cat-0009' })));
    await pressControl('Choose from: All blends');
    await pressControl('In my cellar', 'radio');
    await fireEventAsync.press(
      screen.getByRole('button', { name: /Because you enjoyed .* In common: Smoky/ }),
    );
    expect(screen.getByRole('heading', { name: 'Penzance' })).toBeOnTheScreen();
  });

  test('a card leads to the page that it names', async () => {
    await launchWithPages(ENGLISH_PAGES, 'Palate');
    await pressControl(/^Your page on /);
    expect(screen.getByLabelText(/^Stamp PET-2025-001/)).toBeOnTheScreen();
  });

  test('with nothing rated 4 or more, a message replaces the cards', async () => {
    await launchWithPages(
      ENGLISH_PAGES.map((page) => ({ ...page, rating: 3 })),
      'Palate',
    );
    expect(screen.getByText(/^No blend is rated 4 or more yet/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Because you enjoyed/)).toBeNull();
  });
});

describe('Passport', () => {
  test('deleting the page that earned an honor takes the honor back', async () => {
    await launchWithPages(EXPLORER_PAGES, 'Passport');
    await pressControl('Explorer, 2025, earned: 5 leaves · May 22');
    await pressControl('Open the page that earned it');
    await pressControl('Delete');
    await pressControl('Delete');
    expect(
      await screen.findByRole('button', { name: 'Explorer, 2025, not earned: 4 of 5 leaves' }),
    ).toBeOnTheScreen();
  });

  test('a new volume starts on 1 January, and the lifetime ledger carries over', async () => {
    setClock('2026-01-01T00:01');
    await launchWithPages(EXPLORER_PAGES, 'Passport');
    expect(screen.getByLabelText('Explorer, 2026, not earned: 0 of 5 leaves')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lifetime: 5 leaves, 1 house, 0 notes, 2 pages')).toBeOnTheScreen();
  });

  test('a ledger row shows the honors of its volume', async () => {
    await launchWithPages([{ tastedAt: '2019' }], 'Passport');
    await pressControl('2019: 1 leaf, 1 house, 0 notes, 1 page', 'radio');
    expect(screen.getByLabelText('Explorer, 2019, not earned: 1 of 5 leaves')).toBeOnTheScreen();
  });

  test('the status bar is light only while the cover is focused', async () => {
    const listBarStyles = () => screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
    await launchWithPages([], 'Passport');
    expect(listBarStyles()).toContain('light-content');
    await pressControl('Settings');
    expect(listBarStyles()).toEqual(['dark-content']);
  });
});

describe('Sharing', () => {
  async function openRecap() {
    const app = await launchWithPages(EXPLORER_PAGES, 'Passport');
    await pressControl('Year recap');
    return app;
  }

  test('Year recap: Share opens an image with stamps and the signature in the share sheet', async () => {
    const app = await openRecap();
    await layOutPreview();
    await pressControl('Share');
    expect(screen.getByLabelText('Year recap for 2025, with 2 stamps and your signature')).toBeOnTheScreen();
    expect(app.imageRenderer.requests).toMatchObject([{ width: 1080, height: 1350 }]);
    expect(app.files.sharedFiles).toMatchObject([{ name: 'year-recap-2025.png', mimeType: 'image/png' }]);
  });

  test('the image carries the health statement', async () => {
    await openRecap();
    await layOutPreview();
    const lines = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
    expect(lines).toContainEqual(expect.stringContaining('Tobacco is addictive and harms health.'));
  });

  test('an earlier volume has its own recap', async () => {
    await launchWithPages([...EXPLORER_PAGES, { tastedAt: '2019' }], 'Passport');
    await pressControl(/^Choose a volume/);
    await pressControl(/^2019$/, 'radio');
    await pressControl('Year recap');
    expect(screen.getByLabelText(/^Year recap for 2019, with 1 stamp/)).toBeOnTheScreen();
  });

  test('a page is shared under its stamp code', async () => {
    const app = await launchWithPages([{}], 'Journal');
    await pressControl(/^Nightcap/);
    await pressControl('Share image');
    await layOutPreview();
    await pressControl('Share');
    expect(app.files.sharedFiles).toMatchObject([{ name: 'PET-2025-001.png' }]);
  });

  test('after a switch changes, the earlier image cannot be shared', async () => {
    const app = await openRecap();
    await layOutPreview();
    await setSwitch('Signature', false);
    await pressControl('Share');
    expect(app.files.sharedFiles).toEqual([]);
  });

  test('a render that finishes late does not replace a newer image', async () => {
    const app = await openRecap();
    const [signedPng, unsignedPng] = [Uint8Array.of(1), Uint8Array.of(2)];
    let resolveFirstRender;
    jest
      .spyOn(app.imageRenderer, 'renderPng')
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRender = resolve)))
      .mockResolvedValueOnce(unsignedPng);
    await layOutPreview();
    await setSwitch('Signature', false);
    await layOutPreview();
    await act(async () => resolveFirstRender(signedPng));
    await pressControl('Share');
    expect(app.files.sharedFiles).toMatchObject([{ bytes: unsignedPng }]);
  });

  test('a failed render says so and can be retried', async () => {
    const app = await openRecap();
    app.imageRenderer.isFailing = true;
    await layOutPreview();
    expect(screen.getByText('The image could not be drawn.')).toBeOnTheScreen();
    app.imageRenderer.isFailing = false;
    await pressControl('Try again');
    await layOutPreview();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});
