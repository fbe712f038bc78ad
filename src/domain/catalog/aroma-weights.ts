// Model-labelled estimates on a scale of 0 to 9, not tasting results. An unlisted family is 0.
import type { AromaFamilyId } from '../flavors/flavor-wheels';
import type { Cut, Style } from './blend-facts';
import type { Flavoring } from './flavorings';
import type { ParentLeaf } from './leaves';

export type AromaWeights = Partial<Record<AromaFamilyId, number>>;

export const LEAF_WEIGHTS: Record<ParentLeaf, AromaWeights> = {
  Virginia: { hay: 8, sugar: 5, bread: 5, citrus: 5, driedFruit: 4, earthy: 1, woody: 1 },
  Burley: { nutty: 9, earthy: 5, cocoa: 5, woody: 5, bread: 3, sugar: 2 },
  Latakia: { smoky: 9, leather: 5, woody: 4, earthy: 3, spice: 1 },
  Oriental: { spice: 6, herbal: 6, floral: 5, woody: 4, earthy: 2, leather: 2 },
  Perique: { driedFruit: 9, spice: 9, earthy: 5, freshFruit: 2 },
  Cavendish: { sugar: 7, bread: 3, vanilla: 3, nutty: 2, driedFruit: 2 },
  'Black Cavendish': { sugar: 8, vanilla: 5, cocoa: 2, bread: 2, driedFruit: 2 },
  Kentucky: { earthy: 7, woody: 7, smoky: 6, spice: 4, nutty: 4, leather: 3 },
  'Cigar leaf': { leather: 8, earthy: 7, woody: 5, spice: 4, cocoa: 3 },
  Maryland: { nutty: 4, hay: 4, woody: 3, earthy: 2 },
  Other: { earthy: 6, woody: 4, herbal: 3, spice: 2 },
};

/** The assumed relative proportion of each leaf, since makers publish none. */
export const DEFAULT_LEAF_SHARES: Record<ParentLeaf, number> = {
  Virginia: 3,
  Burley: 2,
  Latakia: 2,
  Oriental: 2,
  Perique: 1,
  Cavendish: 1,
  'Black Cavendish': 1,
  Kentucky: 3,
  'Cigar leaf': 3,
  Maryland: 1,
  Other: 1,
};

/** Overrides of DEFAULT_LEAF_SHARES for the leaves that lead each style. */
export const STYLE_LEAF_SHARES: Record<Style, Partial<Record<ParentLeaf, number>>> = {
  Virginia: { Virginia: 8 },
  VaPer: { Virginia: 7, Perique: 4 },
  Burley: { Burley: 6, Kentucky: 8, Perique: 2 },
  English: { Latakia: 5, Oriental: 3 },
  Latakia: { Latakia: 8, Oriental: 4 },
  Oriental: { Oriental: 6 },
  Aromatic: { Cavendish: 3, 'Black Cavendish': 4 },
  Other: { 'Cigar leaf': 6 },
};

export const FLAVORING_WEIGHTS: Record<Flavoring, AromaWeights> = {
  Vanilla: { vanilla: 8, sugar: 2 },
  Cream: { vanilla: 5, sugar: 2 },
  Tonka: { vanilla: 7, floral: 6, spice: 2 },
  'Deer tongue': { herbal: 7, vanilla: 6 },
  Caramel: { sugar: 6, vanilla: 2 },
  Maple: { sugar: 6, vanilla: 2 },
  Honey: { sugar: 5, floral: 2 },
  Molasses: { sugar: 5, driedFruit: 2 },
  Sugar: { sugar: 4 },
  Cocoa: { cocoa: 8, sugar: 1 },
  Coffee: { cocoa: 7, nutty: 1 },
  Nut: { nutty: 7 },
  Almond: { nutty: 6, freshFruit: 2 },
  Coconut: { nutty: 5, vanilla: 3 },
  Cherry: { freshFruit: 8, sugar: 2, nutty: 1 },
  Berry: { freshFruit: 8 },
  Apple: { freshFruit: 8 },
  Peach: { freshFruit: 8 },
  Apricot: { freshFruit: 6, driedFruit: 4 },
  Plum: { freshFruit: 6, driedFruit: 4 },
  Fruit: { freshFruit: 6, citrus: 3 },
  Tropical: { freshFruit: 6, citrus: 3 },
  Citrus: { citrus: 8 },
  Fig: { driedFruit: 7 },
  Rum: { spirits: 7, sugar: 2 },
  Whiskey: { spirits: 7, woody: 2 },
  Brandy: { spirits: 6, driedFruit: 3 },
  Wine: { spirits: 6, driedFruit: 3 },
  Liquor: { spirits: 6 },
  Licorice: { spice: 5, herbal: 3 },
  Anise: { spice: 5, herbal: 3 },
  Spice: { spice: 7 },
  Mint: { herbal: 8 },
  Floral: { floral: 9, herbal: 2 },
  Unspecified: { sugar: 2, vanilla: 1, freshFruit: 1 },
};

export const CUT_WEIGHTS: Partial<Record<Cut, AromaWeights>> = {
  flake: { driedFruit: 0.6, bread: 0.3 },
  coin: { driedFruit: 0.6, bread: 0.3 },
  'broken flake': { driedFruit: 0.3, bread: 0.2 },
  'ready rubbed': { driedFruit: 0.3, bread: 0.2 },
  crumble: { driedFruit: 0.3, bread: 0.2 },
  plug: { driedFruit: 0.8, earthy: 0.5 },
  rope: { leather: 3, earthy: 2, smoky: 2 },
};

/** Added once for each step of strength above medium, and subtracted for each step below. */
export const STRENGTH_WEIGHTS: AromaWeights = {
  earthy: 0.3,
  leather: 0.2,
  spice: 0.2,
  hay: -0.3,
  citrus: -0.2,
};
