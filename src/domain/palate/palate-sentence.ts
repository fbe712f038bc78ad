import type { FamilyId, FlavorFamily } from '../flavors/flavor-wheels';
import { listTopFamilies, scoreNotes, type Palate } from './palate';

const TASTE_PHRASES: Partial<Record<FamilyId, string>> = {
  sweetness: 'a sweet taste',
  saltiness: 'a salty taste',
  bitterness: 'a bitter edge',
  sourness: 'a sour edge',
  bite: 'some bite',
};

interface SentencePart {
  text: string;
  isEmphasized?: boolean;
}

/**
 * "a full body" or "a dry feel". Body and moisture contain opposite notes, so only their strongest note describes
 * a preference. Null for every other family, and when no note scores above 0.
 */
export function describeLeadingNote(palate: Palate, family: FlavorFamily): string | null {
  if (family.id !== 'body' && family.id !== 'moisture') return null;
  const [strongest] = scoreNotes(palate, family);
  if (!strongest?.score) return null;
  const adjective = strongest.note.label.toLowerCase();
  const article = /^[aeiou]/.test(adjective) ? 'an' : 'a';
  return `${article} ${adjective} ${family.id === 'body' ? 'body' : 'feel'}`;
}

/** "You lean toward smoky and woody notes, with a full body." `palate` must have a score above 0. */
export function describePalate(palate: Palate): SentencePart[] {
  const aromas = listTopFamilies(palate.scores.aroma, 2);
  const [taste = ''] = listTopFamilies(palate.scores.tasteFeel, 1).map(
    (family) => describeLeadingNote(palate, family) ?? TASTE_PHRASES[family.id],
  );
  if (aromas.length === 0) return [{ text: `You lean toward ${taste}.` }];
  return [
    ...aromas.flatMap(({ label }, index) => [
      { text: index === 0 ? 'You lean toward ' : ' and ' },
      { text: label.toLowerCase(), isEmphasized: true },
    ]),
    { text: taste ? ` notes, with ${taste}.` : ' notes.' },
  ];
}
