import { FAMILIES, type Flavors, NOTES_BY_ID } from '../../flavors/flavor-wheels';
import { foldText } from '../../text/fold-text';
import { splitList } from '../cells/read-cell';
import type { RowReader } from '../cells/row-reader';

/** A flavor named without an intensity is only known to be present. */
const LOWEST_INTENSITY = 1;
const FLAVOR_PATTERN = /^(.*?)(?: ([1-3]))?$/;

const NOTE_IDS_BY_LABEL = new Map([...NOTES_BY_ID.values()].map(({ label, id }) => [foldText(label), id]));
/** A wheel scores notes, so a family's name scores its first, most typical note. */
const NOTE_IDS_BY_FAMILY = new Map(FAMILIES.aroma.map(({ label, notes }) => [foldText(label), notes[0]?.id]));

/** Reads "tar, leather" or "Tar 2; Fig 3". A cell with any word that is not a note is also kept in the notes. */
export function readFlavors(row: RowReader): Flavors {
  const flavors: Flavors = {};
  for (const entry of splitList(row.getText('flavors')).map(foldText)) {
    const [, word = '', intensity = LOWEST_INTENSITY] = FLAVOR_PATTERN.exec(entry) ?? [];
    const exactNoteId = NOTE_IDS_BY_LABEL.get(word) ?? NOTE_IDS_BY_LABEL.get(word.replace(/s$/, ''));
    if (!exactNoteId) row.keepInNotes('flavors');
    const noteId = exactNoteId ?? NOTE_IDS_BY_FAMILY.get(word);
    if (noteId) flavors[noteId] = Number(intensity);
  }
  return flavors;
}
