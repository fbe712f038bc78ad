import { readFileSync } from 'node:fs';
import { buildImportRecords } from '../../src/domain/import/build-records';
import { readFileTables, readTextTables } from '../../src/domain/import/files/read-tables';
import { createImportContext, EMPTY_JOURNAL } from '../../src/domain/import/import-context';
import { chooseTable } from '../../src/domain/import/layout/find-header';
import { previewImport } from '../../src/domain/import/preview-import';
import { NO_ANSWERS } from '../../src/domain/import/questions';

const SETTINGS = {
  today: '2026-06-15',
  locale: 'en-US',
  defaultCurrency: 'USD',
  preferredKind: 'cellarItems',
} as const;

function previewTables(
  tables,
  { journal = EMPTY_JOURNAL, settings = {}, sheetName = null, ...answers } = {},
) {
  if (!tables.isValid) throw new Error(tables.message);
  const context = createImportContext({ ...SETTINGS, ...settings }, journal);
  const table = chooseTable(tables.value, context.preferredKind);
  return previewImport({ ...table, name: sheetName ?? table.name }, context, {
    ...NO_ANSWERS,
    ...answers,
  });
}

export function readImportFixture(name: string) {
  return readFileSync(`test/fixtures/import/${name}`);
}

/** `options` holds a `journal`, `settings`, a `sheetName` and any fields of ImportAnswers. */
export async function previewBytes(bytes: Uint8Array, options?) {
  return previewTables(await readFileTables(bytes), options);
}

export function previewLines(lines: string[], options?) {
  return previewTables(readTextTables(lines.join('\n')), options);
}

/** The records that importing `preview` writes, which also serve as the `journal` of a later preview. */
export function buildJournal(preview) {
  return buildImportRecords(preview.drafts, {
    importId: 'import-1',
    createId: () => crypto.randomUUID(),
    now: 0,
  });
}

export function listRowInputs(preview, rowNumber = 2) {
  return preview.rows.find((row) => row.rowNumber === rowNumber).drafts.map(({ input }) => input);
}

export function listValues(preview, field: string) {
  return preview.rows.flatMap(({ drafts }) => drafts.map(({ input }) => input[field]));
}

export function listQuestionIds(preview) {
  return preview.questions.map(({ id }) => id);
}

/** Previews 50 g tins of one blend, with further `headers` and one line of `cells` for each row. */
export function previewTins(headers, cells, options?) {
  return previewLines([`Blend;Size;${headers}`, ...cells.map((line) => `Escudo;50g;${line}`)], options);
}
