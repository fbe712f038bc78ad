import { capitalizeText } from '../text/format-text';

/** Families are listed clockwise from the top of the wheel, which is also the order of an aroma profile. */
const NOTES_BY_FAMILY = {
  aroma: {
    smoky: ['campfire', 'tar', 'peat', 'incense', 'barbecue', 'char'],
    woody: ['oak', 'cedar', 'pine', 'sandalwood', 'hickory'],
    earthy: ['soil', 'mushroom', 'moss', 'barnyard', 'musty', 'mineral'],
    leather: ['saddle', 'suede', 'oldBooks', 'cigar', 'musk'],
    hay: ['dryHay', 'cutGrass', 'straw', 'autumnLeaves'],
    herbal: ['blackTea', 'driedHerbs', 'mint', 'camphor', 'vegetal'],
    floral: ['rose', 'geranium', 'lavender', 'heather', 'soap', 'perfume'],
    spice: ['pepper', 'cinnamon', 'clove', 'nutmeg', 'anise', 'licorice'],
    citrus: ['lemon', 'orange', 'lime', 'grapefruit', 'bergamot'],
    freshFruit: ['cherry', 'berry', 'apple', 'peach', 'apricot', 'plum', 'tropical'],
    driedFruit: ['fig', 'raisin', 'prune', 'date', 'stewedFruit'],
    sugar: ['brownSugar', 'honey', 'caramel', 'molasses', 'maple', 'toffee'],
    vanilla: ['vanillaBean', 'cream', 'custard', 'marshmallow', 'tonka'],
    cocoa: ['cocoaPowder', 'darkChocolate', 'milkChocolate', 'coffee'],
    nutty: ['walnut', 'almond', 'hazelnut', 'pecan', 'peanut', 'coconut'],
    bread: ['freshBread', 'toast', 'yeast', 'malt', 'biscuit', 'oats'],
    spirits: ['rum', 'whiskey', 'bourbon', 'brandy', 'wine', 'liqueur'],
  },
  tasteFeel: {
    sweetness: ['natural', 'sugary', 'syrupy', 'cloying'],
    saltiness: ['salty', 'briny', 'savory'],
    bitterness: ['bittersweet', 'tannic', 'ashy', 'acrid'],
    sourness: ['tangy', 'tart', 'vinegar', 'fermented'],
    body: ['light', 'smooth', 'creamy', 'oily', 'full'],
    bite: ['tongueBite', 'noseTingle', 'harsh', 'hot'],
    moisture: ['dry', 'moist', 'steamy', 'goopy'],
  },
};

export type WheelId = keyof typeof NOTES_BY_FAMILY;
export type AromaFamilyId = keyof typeof NOTES_BY_FAMILY.aroma;
export type FamilyId = AromaFamilyId | keyof typeof NOTES_BY_FAMILY.tasteFeel;

/** Intensities from 0 to 3 by note id. A missing note has intensity 0. */
export type Flavors = Record<string, number>;

export interface FlavorNote {
  /** `family.note`, such as `smoky.tar`. */
  id: string;
  wheel: WheelId;
  family: FamilyId;
  label: string;
}

export interface FlavorFamily {
  id: FamilyId;
  label: string;
  notes: FlavorNote[];
}

export const MAX_INTENSITY = 3;
export const WHEEL_IDS: WheelId[] = ['aroma', 'tasteFeel'];
export const WHEEL_LABELS: Record<WheelId, string> = { aroma: 'Aroma', tasteFeel: 'Taste & feel' };

function toLabel(camelCaseName: string): string {
  return capitalizeText(camelCaseName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
}

function buildFamilies(wheel: WheelId): FlavorFamily[] {
  const entries = Object.entries(NOTES_BY_FAMILY[wheel]) as [FamilyId, string[]][];
  return entries.map(([family, noteNames]) => ({
    id: family,
    label: toLabel(family),
    notes: noteNames.map((name) => ({ id: `${family}.${name}`, wheel, family, label: toLabel(name) })),
  }));
}

export const FAMILIES: Record<WheelId, FlavorFamily[]> = {
  aroma: buildFamilies('aroma'),
  tasteFeel: buildFamilies('tasteFeel'),
};

export const NOTES_BY_ID: ReadonlyMap<string, FlavorNote> = new Map(
  WHEEL_IDS.flatMap((wheel) => FAMILIES[wheel])
    .flatMap((family) => family.notes)
    .map((note) => [note.id, note]),
);

/** The intensity of the family's strongest note. */
export function getFamilyIntensity(family: FlavorFamily, flavors: Flavors): number {
  return Math.max(...family.notes.map((note) => flavors[note.id] ?? 0));
}

/** One intensity per family, in wheel order. */
export function getWheelIntensities(wheel: WheelId, flavors: Flavors): number[] {
  return FAMILIES[wheel].map((family) => getFamilyIntensity(family, flavors));
}

/** The scored notes of `family`, strongest first. */
export function listScoredNotes(family: FlavorFamily, flavors: Flavors): FlavorNote[] {
  return family.notes
    .filter((note) => flavors[note.id])
    .sort((left, right) => (flavors[right.id] ?? 0) - (flavors[left.id] ?? 0));
}

/** The families of `wheel` that have a scored note, strongest first. */
export function listScoredFamilies(wheel: WheelId, flavors: Flavors): FlavorFamily[] {
  return FAMILIES[wheel]
    .filter((family) => getFamilyIntensity(family, flavors) > 0)
    .sort((left, right) => getFamilyIntensity(right, flavors) - getFamilyIntensity(left, flavors));
}
