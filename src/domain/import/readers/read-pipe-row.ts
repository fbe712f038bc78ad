import { acceptValue } from '../../quantities/parse-result';
import type { Pipe } from '../../records/schemas';
import { readMoney } from '../cells/read-amount';
import { readPhrase, readWord } from '../cells/read-cell';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findMaterial, findProvenance, isUnknown } from '../cells/vocabulary';
import type { RowReading } from '../drafts';
import { readDisposal, readStatus, SKIPPED_STATUS_REASON } from './read-status';

function readMaker(row: RowReader): string {
  const maker = row.getText('maker');
  if (maker !== '' || row.isExported) return maker;
  return row.askQuestion({
    id: 'missingMaker',
    prompt: 'Some pipes have no maker. What should they show?',
    mode: 'optional',
    choices: [
      { value: 'Unknown', label: 'Unknown' },
      { value: '', label: 'Leave it blank' },
    ],
    fallback: '',
    input: { label: 'Maker', parse: acceptValue },
  });
}

function readMaterial(row: RowReader): Pipe['material'] {
  if (isUnknown(row.getText('material'))) return null;
  return readPhrase(row, 'material', findMaterial) ?? 'other';
}

function readProvenance(row: RowReader): Pipe['provenance'] {
  row.keepInNotes('condition');
  const isEstate = /\bestate\b/i.test(`${row.getText('provenance')} ${row.getText('condition')}`);
  return readWord(row, 'provenance', findProvenance) ?? (isEstate ? 'estate' : null);
}

export function readPipeRow(row: RowReader): RowReading {
  const status = readStatus(row);
  if (status === 'skip') return { skipReason: SKIPPED_STATUS_REASON };
  const input = {
    name: row.getText('name'),
    maker: readMaker(row),
    shape: row.getText('shape'),
    material: readMaterial(row),
    photoId: null,
    provenance: readProvenance(row),
    acquiredAt: readDate(row, 'acquiredAt'),
    price: readMoney(row, 'cost'),
    disposal: readDisposal(row, status),
    story: row.buildNotes(),
  };
  return {
    title: `${input.maker} ${input.name || input.shape}`.trim(),
    drafts: [{ collection: 'pipes', rowKey: '', input }],
  };
}
