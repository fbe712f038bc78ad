import type { Blend, BlendName } from '../../catalog/blend-facts';
import { formatBlendName } from '../../catalog/blend-name';
import type { BlendMatch } from '../../catalog/search/blend-search';
import { foldText } from '../../text/fold-text';
import { quoteCell, readWord, readWordList } from '../cells/read-cell';
import type { RowReader } from '../cells/row-reader';
import { findCountry, findCut, findFlavoring, findLeaf, findStrength, findStyle } from '../cells/vocabulary';
import { hashText } from '../../text/hash-text';
import { splitBlendCell } from './split-quantity';

type BlendFacts = Omit<Blend, 'id' | keyof BlendName>;

const OWN_BLEND_REPLY = 'own';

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

export function getMatchName({ blend, formerName }: BlendMatch): BlendName {
  return formerName ?? blend;
}

function chooseCandidate(
  row: RowReader,
  blendName: BlendName,
  candidates: BlendMatch[],
): BlendMatch | undefined {
  const labels = candidates.map((candidate) => formatBlendName(getMatchName(candidate)));
  const reply = row.askQuestion({
    id: `blend:${foldText(formatBlendName(blendName))}`,
    prompt: `Which blend is ${quoteCell(formatBlendName(blendName))}?`,
    mode: 'optional',
    choices: [
      ...labels.map((label) => ({ value: label, label })),
      { value: OWN_BLEND_REPLY, label: 'Keep it as I wrote it' },
    ],
    fallback: OWN_BLEND_REPLY,
  });
  return candidates[labels.indexOf(reply)];
}

function findMatch(row: RowReader, blendName: BlendName): BlendMatch | undefined {
  const { matchBlend } = row.context;
  const result = matchBlend(blendName);
  if (row.isExported) {
    // An exported name is exact, so one that is only similar is a custom blend.
    const isExact = (match: BlendMatch): boolean =>
      foldText(formatBlendName(getMatchName(match))) === foldText(formatBlendName(blendName));
    return result.kind === 'certain' && isExact(result.match) ? result.match : undefined;
  }
  if (blendName.house === '' && row.section.house !== '') {
    const resultWithHouse = matchBlend({ ...blendName, house: row.section.house });
    if (resultWithHouse.kind === 'certain') return resultWithHouse.match;
  }
  if (result.kind === 'doubtful') return chooseCandidate(row, blendName, result.candidates);
  return result.kind === 'certain' ? result.match : undefined;
}

/** The catalog or custom blend that the row names, or else a new custom blend. */
export function readBlend(row: RowReader): BlendMatch {
  const blendName = { house: row.getText('house'), name: splitBlendCell(row).name };
  // Read for catalog blends too, so that unknown words reach the notes.
  const facts = readBlendFacts(row);
  const match = findMatch(row, blendName);
  if (match) return match;
  const input = { ...blendName, ...facts };
  const rowKey = `blend.${hashText(foldText(formatBlendName(blendName)) || blendName.name)}`;
  const id = row.addRelatedDraft({ collection: 'customBlends', rowKey, input });
  return { blend: { id, ...input }, formerName: null };
}
