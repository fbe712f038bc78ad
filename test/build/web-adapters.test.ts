import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import Fastify from 'fastify';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_PHOTO_FILE_BYTES } from '../../src/ports/photos';
import { getLaunchOptions } from '../support/chromium';

const HTML = `<!doctype html><meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'self' data: blob:">
  <body><script src="/web-adapters-page.js"></script></body>`;
/** A JPEG APP1 segment with orientation 6 (rotate by 90 degrees), followed by the text "SECRET". */
const EXIF_SEGMENT = Buffer.from(
  'ffe100284578696600004d4d002a00000008000101120003000000010006000000000000534543524554',
  'hex',
);

const outputDirectory = mkdtempSync(join(tmpdir(), 'web-adapters-'));
const server = Fastify().register(fastifyStatic, { root: outputDirectory });
let browser;
let page;

beforeAll(async () => {
  await build({
    entryPoints: ['test/fixtures/web-adapters-page.tsx'],
    outdir: outputDirectory,
    bundle: true,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    loader: { '.ttf': 'file' },
    publicPath: '/',
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{"EXPO_OS":"web"}' },
  });
  writeFileSync(join(outputDirectory, 'index.html'), HTML);
  await server.listen({ host: '127.0.0.1', port: 0 });
  browser = await chromium.launch(getLaunchOptions());
}, 90_000);

beforeEach(async () => {
  page = await browser.newPage({ locale: 'de-DE' });
  await page.goto(server.listeningOrigin);
}, 60_000);

afterEach(() => page.close());

afterAll(async () => {
  await browser?.close();
  await server.close();
  rmSync(outputDirectory, { recursive: true });
}, 60_000);

async function chooseFile(openPicker, name, contents) {
  const path = join(outputDirectory, name);
  writeFileSync(path, contents);
  const [, result] = await Promise.all([
    page.waitForEvent('filechooser').then((chooser) => chooser.setFiles(path)),
    page.mouse.click(1, 1).then(() => page.evaluate(openPicker)),
  ]);
  return result;
}

function inspectImage(bytes) {
  return page.evaluate(async (imageBytes) => {
    const bitmap = await createImageBitmap(new Blob([imageBytes]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return { width, height, lastPixel: [...context.getImageData(width - 1, height - 1, 1, 1).data] };
  }, new Uint8Array(bytes));
}

describe('image renderer', () => {
  const renderDrawing = async (options) =>
    Buffer.from(await page.evaluate((drawing) => adapters.renderDrawing(drawing), options));

  test('fills 1080 x 1350 from a small preview', async () => {
    expect(await inspectImage(await renderDrawing())).toEqual({
      width: 1080,
      height: 1350,
      lastPixel: [255, 0, 0, 255],
    });
  });

  test('draws with the bundled fonts', async () => {
    const imageWithFonts = await renderDrawing();
    expect(imageWithFonts.equals(await renderDrawing({ hasFonts: false }))).toBe(false);
  });

  test.each(['<b> & "c"', 'vertical\vtab', 'cut emoji \ud83d'])('draws the text %j', async (text) => {
    const image = await renderDrawing({ text });
    expect(image.equals(await renderDrawing({ text: '' }))).toBe(false);
  });
});

describe('photos', () => {
  const pickPhoto = (contents) => chooseFile(() => adapters.photos.pickPhoto(), 'pipe.jpg', contents);
  const pickJpeg = async (contents) => Buffer.from((await pickPhoto(contents)).base64, 'base64');

  async function createBlankImage(mimeType) {
    const dataUrl = await page.evaluate(
      (type) =>
        Object.assign(document.createElement('canvas'), { width: 2000, height: 1000 }).toDataURL(type),
      mimeType,
    );
    return Buffer.from(dataUrl.split(',')[1], 'base64');
  }

  async function createJpegWithExif() {
    const jpeg = await createBlankImage('image/jpeg');
    return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  }

  test('scales a photo down in its EXIF orientation', async () => {
    expect(await inspectImage(await pickJpeg(await createJpegWithExif()))).toMatchObject({
      width: 512,
      height: 1024,
    });
  });

  test('drops the EXIF data', async () => {
    const jpeg = await pickJpeg(await createJpegWithExif());
    expect(jpeg.toString('latin1')).not.toMatch(/Exif|SECRET/);
  });

  test('turns transparency white', async () => {
    const { lastPixel } = await inspectImage(await pickJpeg(await createBlankImage('image/png')));
    expect(lastPixel).toEqual([255, 255, 255, 255]);
  });

  test('reports a text file that is named like a photo', async () => {
    expect(await pickPhoto('notes')).toEqual({ kind: 'not-an-image' });
  });

  test('accepts a file of exactly the size limit', async () => {
    const paddedJpeg = Buffer.concat([await createBlankImage('image/jpeg')], MAX_PHOTO_FILE_BYTES);
    expect(await pickPhoto(paddedJpeg)).toMatchObject({ kind: 'picked' });
  });

  test('refuses an oversized file', async () => {
    expect(await pickPhoto(Buffer.alloc(MAX_PHOTO_FILE_BYTES + 1))).toEqual({ kind: 'too-large' });
  });
});

describe('files', () => {
  const pickCsv = (contents) =>
    chooseFile(() => adapters.files.pickFile({ maxBytes: 3 }), 'cellar.csv', contents);
  const shareFile = (name, mimeType) =>
    page.evaluate((file) => adapters.files.shareFile(file), {
      name,
      mimeType,
      bytes: new TextEncoder().encode('a,b'),
    });

  /** Web Share opens a system dialog, which a test cannot operate. */
  function stubWebShare(errorName) {
    return page.evaluate((name) => {
      navigator.canShare = () => true;
      navigator.share = () => (name ? Promise.reject(new DOMException('', name)) : Promise.resolve());
    }, errorName);
  }

  test('reads a file of exactly maxBytes', async () => {
    expect(await pickCsv('a,b')).toEqual({
      kind: 'picked',
      name: 'cellar.csv',
      bytes: new TextEncoder().encode('a,b'),
    });
  });

  test('refuses a file over maxBytes', async () => {
    expect(await pickCsv('a,bc')).toEqual({ kind: 'too-large', name: 'cellar.csv' });
  });

  test('downloads a data file even where Web Share exists', async () => {
    await stubWebShare(null);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      shareFile('cellar.csv', 'text/csv'),
    ]);
    expect(download.suggestedFilename()).toBe('cellar.csv');
    expect(readFileSync(await download.path(), 'utf8')).toBe('a,b');
  });

  test.each([
    [null, 'shared'],
    ['AbortError', 'cancelled'],
    ['NotAllowedError', 'downloaded'],
  ])('with the Web Share error %s an image is %s', async (errorName, kind) => {
    await stubWebShare(errorName);
    expect(await shareFile('page.png', 'image/png')).toEqual({ kind });
  });
});

describe('device', () => {
  test("maps the browser's region to a currency", async () => {
    expect(await page.evaluate(() => adapters.device.getCurrency())).toBe('EUR');
  });

  test('reports the return of the network', async () => {
    await page.evaluate(
      () => void adapters.device.subscribeToReconnect(() => (document.title = 'reconnected')),
    );
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await expect.poll(() => page.title(), { timeout: 20_000 }).toBe('reconnected');
  });
});
