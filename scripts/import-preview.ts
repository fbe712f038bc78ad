// Prints as JSON what importing a file into an empty journal would write.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { toCalendarDate } from '../src/domain/dates/calendar-date';
import { readFileTables } from '../src/domain/import/files/read-tables';
import { createImportContext, EMPTY_JOURNAL } from '../src/domain/import/import-context';
import { chooseTable } from '../src/domain/import/layout/find-header';
import { MAX_IMPORT_BYTES, TOO_LARGE_MESSAGE } from '../src/domain/import/limits';
import { type ImportPreview, previewImport } from '../src/domain/import/preview-import';
import { NO_ANSWERS } from '../src/domain/import/questions';
import { groupBy } from '../src/domain/lists';
import { toMajorUnits } from '../src/domain/quantities/money';
import type { Money } from '../src/domain/records/schemas';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--sheet NAME] [--currency USD] [--answer ID=VALUE]...';

function toAmountsByCurrency(amounts: Money[]): Record<string, number> {
  return Object.fromEntries(amounts.map((amount) => [amount.currency, toMajorUnits(amount)]));
}

function summarizePreview({
  layout,
  totals,
  sheetTotals,
  questions,
  skippedRows,
  rows,
}: ImportPreview): object {
  return {
    kind: layout.kind,
    format: layout.format.id,
    containers: totals.containerCount,
    sealed: totals.sealedCount,
    open: totals.openCount,
    finished: totals.goneCount,
    gramsUnfinished: Number(totals.grams.toFixed(2)),
    containersWithoutWeight: totals.unweighedCount,
    cost: toAmountsByCurrency(totals.cost),
    value: toAmountsByCurrency(totals.value),
    pipes: totals.pipeCount,
    pages: totals.pageCount,
    customBlends: totals.customBlendCount,
    sheetTotals,
    questions: questions
      .filter(({ reply }) => reply === null)
      .map(({ id, prompt, rowNumbers, mode, choices }) => ({ id, prompt, rowNumbers, mode, choices })),
    headerRowNumber: layout.headerRowNumber,
    columns: layout.columns.map(({ header, field }) => ({ header, field })),
    skippedRows,
    rows: rows.map(({ rowNumber, title, drafts }) => {
      const groups = [...groupBy(drafts, ({ input }) => JSON.stringify(input)).values()];
      return {
        rowNumber,
        title,
        records: groups.map((group) => ({ count: group.length, ...group[0].input })),
      };
    }),
  };
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      currency: { type: 'string', default: 'USD' },
      answer: { type: 'string', multiple: true, default: [] },
    },
  });
  const [path] = positionals;
  if (!path) throw new Error(USAGE);
  if ((await stat(path)).size > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE_MESSAGE);
  const tables = await readFileTables(await readFile(path));
  if (!tables.isValid) throw new Error(tables.message);

  const today = toCalendarDate(new Date());
  const context = createImportContext(
    { today, locale: 'en-US', defaultCurrency: values.currency, preferredKind: 'cellarItems' },
    EMPTY_JOURNAL,
  );
  const sheets = tables.value.map(({ name }) => name).filter(Boolean);
  const table = values.sheet
    ? tables.value.find(({ name }) => name === values.sheet)
    : chooseTable(tables.value, context.preferredKind);
  if (!table) throw new Error(`--sheet is "${values.sheet}"; expected one of: ${sheets.join(', ')}`);

  const replies = Object.fromEntries(
    values.answer.map((answer) => answer.split(/=(?=[^=]*$)/) as [string, string]),
  );
  const preview = previewImport(table, context, { ...NO_ANSWERS, replies });
  if (preview.refusal) throw new Error(preview.refusal);
  console.log(JSON.stringify({ sheet: table.name, sheets, ...summarizePreview(preview) }, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
