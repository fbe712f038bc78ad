import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readImportFixture } from '../../../../test/support/import-previews';
import { readFileTables, readTextTables } from './read-tables';

const CELLS = [
  ['Maker', 'Price'],
  ['W.Ø. Larsen', '12,50 €'],
];
const joinCells = (delimiter, newline = '\r\n') => CELLS.map((cells) => cells.join(delimiter)).join(newline);
const listCells = (result, index = 0) => result.value[index].rows.map(({ cells }) => cells);

describe('reading text', () => {
  it.each([
    ['UTF-8', Buffer.from(joinCells(';'))],
    ['CSV UTF-8 with a byte order mark', Buffer.from(`\ufeff${joinCells(';')}`)],
    ['Unicode Text', Buffer.from(`\ufeff${joinCells('\t')}`, 'utf16le')],
    ['a sep= line', Buffer.from(`sep=;\r\n${joinCells(';')}`)],
    ['old Mac line endings', Buffer.from(joinCells(';', '\r'))],
    ['a space after each comma', Buffer.from('Maker, Price\nW.Ø. Larsen, "12,50 €"')],
  ])('reads %s', async (_name, bytes) => {
    expect(listCells(await readFileTables(bytes))).toEqual(CELLS);
  });

  it('says how to save a file that is in a legacy code page', async () => {
    const result = await readFileTables(Buffer.from('Maker\nW.Ø. Larsen', 'latin1'));
    expect(result.message).toContain('CSV UTF-8');
  });

  it('finds the delimiter below title rows that have commas', () => {
    expect(listCells(readTextTables(`Tins, jars, bags\nCounted in May\n${joinCells(';')}`)).slice(2)).toEqual(
      CELLS,
    );
  });

  it('keeps pasted ditto marks as cells of their own', () => {
    expect(listCells(readTextTables('"\tNightcap\n"\tElizabethan'))).toEqual([
      ['"', 'Nightcap'],
      ['"', 'Elizabethan'],
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const [{ rows }] = readTextTables('a,b\n\n"two\nlines",c\nd,e').value;
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 3, 4]);
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(readTextTables('a,b\nc,d\ne,"f\ng,h').message).toMatch(/^Row 3 /);
  });

  it('refuses a file of empty cells', () => {
    expect(readTextTables(',,\n,,\n').message).toMatch(/nothing to import/);
  });

  it('gives tables or a message for any bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom([], [0x50, 0x4b, 3, 4]), fc.uint8Array(), async (signature, bytes) => {
        const result = await readFileTables(Uint8Array.from([...signature, ...bytes]));
        expect((result.isValid ? result.value : result.message).length).toBeGreaterThan(0);
      }),
    );
  });
});

describe('reading a workbook', () => {
  const readFixture = () => readFileTables(readImportFixture('workbook.xlsx'));

  it('lists every sheet', async () => {
    expect((await readFixture()).value.map(({ name }) => name)).toEqual(['Read me', 'Cellar', 'Log']);
  });

  it('keeps the unit, currency and date precision of cell formats', async () => {
    expect(listCells(await readFixture(), 1)[2].slice(3)).toEqual([
      '100 g',
      '2018-11',
      '2021-03-01',
      '21.9 €',
    ]);
  });

  it('reads exact values where the format rounds them', async () => {
    expect(listCells(await readFixture(), 1)[3][3]).toBe('1.1250 lb');
  });

  it('repeats a house that is merged down several rows', async () => {
    expect(listCells(await readFixture(), 1)[3][0]).toBe('W.Ø. Larsen');
  });

  it('repeats a merged date, but not a merged amount', async () => {
    const sheet = utils.aoa_to_sheet([
      [{ t: 'n', v: 44256, z: 'd-mmm' }, 25, 'Escudo'],
      [null, null, 'Nightcap'],
    ]);
    sheet['!merges'] = ['A1:A2', 'B1:B2'].map(utils.decode_range);
    const tables = await readFileTables(write(utils.book_new(sheet), { type: 'buffer' }));
    expect(listCells(tables)[1]).toEqual(['2021-03-01', '', 'Nightcap']);
  });

  it('reads a time cell', async () => {
    expect(listCells(await readFixture(), 2)[1][1]).toBe('23:40');
  });

  it('refuses an archive that is no workbook', async () => {
    const result = await readFileTables(zipSync({ 'journal.json': new Uint8Array(2) }));
    expect(result.message).toMatch(/could not be opened/);
  });
});
