import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { UNFINISHED_IMPORT_ID } from '../../src/data/sync-hold';
import { readImportFixture } from '../support/import-previews';
import { buildCellarItemInput, buildCustomBlend, buildPipeInput } from '../support/record-builders';
import { createTestApp, launchApp } from './support/test-app';
import { enterText, pressControl } from './support/user-actions';

async function chooseFile(name: string, bytes: Uint8Array = readImportFixture(name)) {
  const app = await launchApp();
  app.files.selectedFile = { name, bytes: Uint8Array.from(bytes) };
  await pressControl('Import a spreadsheet');
  await pressControl('Choose a file');
  return app;
}

async function exportList(app, listName: string) {
  await app.launch();
  await pressControl('Passport', 'tab');
  await pressControl('Settings');
  await pressControl('Export');
  await pressControl(`Export ${listName}`);
  await waitFor(() => expect(app.files.sharedFiles).toHaveLength(1));
  return Buffer.from(app.files.sharedFiles[0].bytes).toString();
}

test('a tasting log is imported once its required question is answered', async () => {
  const app = await chooseFile('sheet-tasting-log.csv');
  expect(await screen.findByRole('button', { name: 'Answer 1 question to import' })).toBeDisabled();
  await pressControl('Halves go up', 'radio');
  await pressControl('Import 7 pages and 2 pipes');
  await screen.findByText('Added 7 pages and 2 pipes');
  expect(app.getDatabase().pages.getSnapshot().active).toHaveLength(7);
});

test('a column and a status word of pasted cells can be corrected', async () => {
  const app = await launchApp();
  await pressControl('Import a spreadsheet');
  await enterText('Or paste cells', 'Blend\tSize\tÉtat\nEscudo\t50g\touverte');
  await pressControl('Preview pasted cells');
  await pressControl('État: Add to notes');
  await pressControl('Status', 'radio');
  await pressControl('Open', 'radio');
  await pressControl('Import 1 container');
  await screen.findByText('Added 1 container');
  expect(app.getDatabase().cellarItems.getSnapshot().active).toMatchObject([
    { grams: 50, openedAt: 'undated' },
  ]);
});

test('another sheet of a workbook can be chosen', async () => {
  await chooseFile('workbook.xlsx');
  await pressControl(/^Sheet: /);
  await pressControl('Read me', 'radio');
  expect(await screen.findByText('Choose the column that names the blend.')).toBeOnTheScreen();
});

test('the next sheet of a workbook is imported without choosing the file again', async () => {
  await chooseFile('workbook.xlsx');
  await pressControl('Import 3 containers');
  await pressControl('Import another of its sheets');
  expect(await screen.findByRole('button', { name: 'Import 1 page and 1 pipe' })).toBeEnabled();
});

test('doubtful blends with one match are accepted together', async () => {
  const app = await chooseFile(
    'cellar.csv',
    Buffer.from('Blend,Qty\nPeterson Royal Yach,1\nPeterson Early Morning Pip,1'),
  );
  await pressControl('Accept all 2 with one match');
  await pressControl('Import 2 containers');
  await screen.findByText('Added 2 containers');
  expect(app.getDatabase().customBlends.getSnapshot().active).toEqual([]);
});

test('Back from the preview returns to the pasted cells', async () => {
  await launchApp();
  await pressControl('Import a spreadsheet');
  await enterText('Or paste cells', '2 x Escudo 50g');
  await pressControl('Preview pasted cells');
  await screen.findByRole('button', { name: /^Import 2 containers/ });
  await pressControl('Back');
  expect(await screen.findByDisplayValue('2 x Escudo 50g')).toBeOnTheScreen();
});

test('Unicode Text is read with the TextDecoder that phones have', async () => {
  await chooseFile('cellar.txt', Buffer.from('\ufeffBlend\tQty\nW.Ø. Larsen Old Fashioned\t1', 'utf16le'));
  expect(await screen.findByRole('button', { name: 'Import 1 container' })).toBeEnabled();
});

test('a file in a legacy code page gets advice on how to save it', async () => {
  await chooseFile('cellar.csv', Buffer.from('Blend\nW.Ø. Larsen 1864', 'latin1'));
  expect(await screen.findByText(/CSV UTF-8/)).toBeOnTheScreen();
});

test.each(['Cellar', 'Rack'])('the empty %s leads to Import', async (tabName) => {
  await launchApp();
  await pressControl(tabName, 'tab');
  await pressControl('Import a spreadsheet');
  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('an import in progress can be cancelled, and then adds nothing', async () => {
  const app = await chooseFile('cellar.csv', Buffer.from('Blend,Qty\nEscudo,500\nPenzance,1'));
  const { cellarItems } = app.getDatabase();
  const { merge } = cellarItems;
  let resumeImport;
  const resumption = new Promise((resolve) => (resumeImport = resolve));
  jest.spyOn(cellarItems, 'merge').mockImplementationOnce((records) => resumption.then(() => merge(records)));
  await pressControl('Import 501 containers');
  await screen.findByText('Adding your records. Keep the app open.');

  await pressControl('Cancel import');
  await act(async () => resumeImport());

  await screen.findByText('The import was cancelled. Nothing was added.');
  expect(cellarItems.getSnapshot().active).toEqual([]);
});

test('an interrupted import is undone at the next launch', async () => {
  const app = await createTestApp();
  app.deviceStore.set(UNFINISHED_IMPORT_ID, 'import-1');
  await app
    .getDatabase()
    .cellarItems.create(buildCellarItemInput({ importSource: { importId: 'import-1', rowKey: '1.1.0' } }));
  await app.launch();
  await screen.findByText(/last import was interrupted/);
  expect(app.getDatabase().cellarItems.getSnapshot().active).toEqual([]);
});

test('the rack is shared as a CSV file', async () => {
  const app = await createTestApp();
  await app.getDatabase().pipes.create(buildPipeInput());
  expect(await exportList(app, 'Rack')).toContain('Stanwell,,Billiard,briar,estate');
});

test('a tin restored from an undone import is exported with the name of its blend', async () => {
  const app = await createTestApp();
  const blend = { ...buildCustomBlend({ name: 'Jar Ends' }), isDeleted: true, isImportUndone: true };
  await app.getDatabase().customBlends.merge([blend]);
  await app.getDatabase().cellarItems.create(buildCellarItemInput({ blendId: blend.id }));
  expect(await exportList(app, 'Cellar')).toContain('Jar Ends');
});
