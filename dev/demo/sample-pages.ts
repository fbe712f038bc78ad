import { estimateAromaProfile } from '../../src/domain/catalog/aroma-profile';
import type { Blend } from '../../src/domain/catalog/blend-facts';
import { FAMILIES, MAX_INTENSITY, NOTES_BY_ID, type Flavors } from '../../src/domain/flavors/flavor-wheels';
import { capitalizeText } from '../../src/domain/text/format-text';
import type { Random } from './random';

const OPENINGS = [
  '# first, then # through the middle.',
  'Mostly #, with # underneath.',
  '# and # from the start.',
  'More # than I remembered; the # comes late.',
  'A quiet page: #, then a little #.',
];
const REMARKS = [
  'Rounder than the last tin.',
  'It needed an hour of drying.',
  'Better in the narrow chamber.',
  'The age has softened every edge.',
  'Still young and a little sharp.',
  'Written on the porch, in the rain.',
  'The last third turned earthy.',
  'Crystals on the top layer of the tin.',
];

function createSampleFlavors(random: Random, blend: Blend): Flavors {
  const profile = estimateAromaProfile(blend) ?? [];
  const flavors: Flavors = {};
  FAMILIES.aroma.forEach((family, index) => {
    const intensity = Math.round((profile[index] ?? 0) * MAX_INTENSITY);
    if (intensity > random.pickInteger(0, 1)) flavors[random.pickItem(family.notes).id] = intensity;
  });
  for (const family of FAMILIES.tasteFeel) {
    const maxIntensity = ['sweetness', 'body'].includes(family.id) ? MAX_INTENSITY : 1;
    const intensity = random.pickInteger(0, maxIntensity);
    if (intensity > 0) flavors[random.pickItem(family.notes).id] = intensity;
  }
  return flavors;
}

/** Wheels that follow the blend's estimated profile, and notes that mention them. */
export function createSampleTasting(
  random: Random,
  blend: Blend,
): { flavors: Flavors; notes: string; rating: number } {
  const flavors = createSampleFlavors(random, blend);
  const labels = Object.keys(flavors).map((noteId) => NOTES_BY_ID.get(noteId)?.label.toLowerCase());
  const opening = random.pickItem(OPENINGS).replace(/#/g, () => labels.shift() ?? 'hay');
  const remarks = REMARKS.filter(() => random.hasChance(0.3));
  return {
    flavors,
    notes: [capitalizeText(opening), ...remarks, '(Sample)'].join(' '),
    rating: random.pickItem([2, 3, 3, 4, 4, 4, 5, 5]),
  };
}
