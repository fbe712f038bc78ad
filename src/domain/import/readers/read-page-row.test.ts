import { describe, expect, it } from 'vitest';
import { listValues, previewLines } from '../../../../test/support/import-previews';
import { buildPage, buildPipe } from '../../../../test/support/record-builders';
import { createTombstone } from '../../records/record';
import { EMPTY_JOURNAL } from '../import-context';

describe('tasting logs', () => {
  it('numbers stamps by date, after the pages that exist or were deleted', () => {
    const pages = [buildPage({ stampCode: 'PET-2024-003' }), createTombstone('deleted', 'PET-2024-007')];
    const preview = previewLines(['Date,Blend', '2024-05-01,Escudo', '2024-01-01,Escudo'], {
      journal: { ...EMPTY_JOURNAL, pages },
    });
    expect(listValues(preview, 'stampCode')).toEqual(['ESC-2024-009', 'ESC-2024-008']);
  });

  it('links a pipe that is already in the rack', () => {
    const pipe = buildPipe({ maker: 'Peterson', name: 'Aran 999' });
    const preview = previewLines(['Date,Blend,Pipe', '2024-05-01,Escudo,aran 999'], {
      journal: { ...EMPTY_JOURNAL, pipes: [pipe] },
    });
    expect(listValues(preview, 'pipeId')).toEqual([pipe.id]);
  });

  it('halves a column of ratings out of ten', () => {
    const preview = previewLines(['Date,Blend,Score', '2024-05-01,Escudo,4', '2024-05-02,Escudo,10']);
    expect(listValues(preview, 'rating')).toEqual([2, 5]);
  });

  it('can give a row without a date the day of the row above', () => {
    const lines = ['Date,Blend,Score', '2024-05-01 08:15,Escudo,4', ',Escudo,3'];
    const preview = previewLines(lines, { replies: { missingDate: 'above' } });
    expect(listValues(preview, 'tastedAt')).toEqual(['2024-05-01T08:15', '2024-05-01']);
  });

  it('invents no date for a row without one', () => {
    const preview = previewLines(['Date,Blend,Score', ',Escudo,4']);
    expect(preview).toMatchObject({ drafts: [], questions: [{ id: 'missingDate' }] });
  });
});
