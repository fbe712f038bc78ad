import type { Blend, BlendName } from '../../catalog/blend-facts';
import { formatBlendName } from '../../catalog/blend-name';
import type { BlendMatch } from '../../catalog/search/blend-search';
import { hashText } from '../../text/hash-text';
import { getBlendKey, getMatchName } from '../blend-matcher';
import { quoteCell, readWord, readWordList } from '../cells/read-cell';
import type { RowReader } from '../cells/row-reader';
import { findCountry, findCut, findFlavoring, findLeaf, findStrength, findStyle } from '../cells/vocabulary';
import type { Question } from '../questions';
import { readBlendCell } from './split-quantity';

type BlendFacts = Omit<Blend, 'id' | keyof BlendName>;

const BLEND_QUESTION_PREFIX = 'blend:';
const OWN_BLEND_REPLY = 'own';
/** A year or parenthesis in a name, which the catalog's name for the blend would lose. */
const REMARK_PATTERN = /\d{4}|\(/;

export function readBlendFacts(row: RowReader): BlendFacts {
  const style = readWord(row, 'style', findStyle);
  return {
    leaf: readWordList(row, 'leaf', findLeaf),
    flavorings: readWordList(row, 'flavorings', findFlavoring),
    cut: readWord(row, 'cut', findCut),
    strength: readWord(row, 'strength', findStrength),
    countryMade: readWord(row, 'country', findCountry),
    style: readWord(row, 'substyle', findStyle) ?? style,
  };
}

export function isBlendQuestion({ id }: Question): boolean {
  return id.startsWith(BLEND_QUESTION_PREFIX);
}

function chooseCandidate(
  row: RowReader,
  blendName: BlendName,
  candidates: BlendMatch[],
): BlendMatch | undefined {
  const labels = candidates.map((candidate) => formatBlendName(getMatchName(candidate)));
  const reply = row.askQuestion({
    id: BLEND_QUESTION_PREFIX + getBlendKey(blendName),
    prompt: `Which blend is ${quoteCell(formatBlendName(blendName))}?`,
    mode: 'optional',
    choices: [
      ...labels.map((label) => ({ value: label, label })),
      { value: OWN_BLEND_REPLY, label: 'Keep it as I wrote it' },
    ],
    fallback: OWN_BLEND_REPLY,
    suggestion: labels.length === 1 ? labels[0] : undefined,
  });
  const candidate = candidates[labels.indexOf(reply)];
  if (candidate && REMARK_PATTERN.test(blendName.name)) row.keepInNotes('blend');
  return candidate;
}

/** Some sheets name a house once for all of its blends. */
function askMissingHouse(row: RowReader): string {
  const reply = row.askQuestion({
    id: 'missingHouse',
    prompt: `Some blends have no house, like ${quoteCell(row.getText('blend'))}. Is it the last one named above them?`,
    mode: 'optional',
    choices: [
      { value: 'above', label: 'Yes, the house above' },
      { value: '', label: 'No, leave it blank' },
    ],
    fallback: '',
  });
  return reply === 'above' ? row.section.house : '';
}

function readBlendName(row: RowReader): BlendName {
  const { name, year } = readBlendCell(row);
  if (year && row.layout.kind === 'pages') row.keepInNotes('blend');
  const statedHouse = row.getText('house');
  if (statedHouse !== '' || row.section.house === '') return { house: statedHouse, name };
  const provenHouse = [row.section.house, ''].find(
    (house) => row.context.matchBlend({ house, name }).kind === 'certain',
  );
  return { house: provenHouse ?? askMissingHouse(row), name };
}

function findMatch(row: RowReader, blendName: BlendName): BlendMatch | undefined {
  // An exported name is exact, so one that is only similar is a custom blend.
  if (row.isExported) return row.context.findExactBlend(blendName);
  const result = row.context.matchBlend(blendName);
  if (result.kind === 'doubtful') return chooseCandidate(row, blendName, result.candidates);
  return result.kind === 'certain' ? result.match : undefined;
}

/** The catalog or custom blend that the row names, or else a new custom blend with the row's `facts`. */
export function readBlend(row: RowReader, facts: BlendFacts): BlendMatch {
  const blendName = readBlendName(row);
  const match = findMatch(row, blendName);
  if (match) return match;
  const input = { ...blendName, ...facts };
  const rowKey = `blend.${hashText(getBlendKey(blendName))}`;
  const id = row.addRelatedDraft({ collection: 'customBlends', rowKey, input });
  return { blend: { id, ...input }, formerName: null };
}
