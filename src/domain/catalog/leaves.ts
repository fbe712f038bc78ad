/** The catalog's eleven leaves, each with the varieties that the picker adds. */
const VARIETIES_BY_LEAF = {
  Virginia: ['Bright Virginia', 'Red Virginia', 'Stoved Virginia'],
  Burley: ['White Burley', 'Dark Burley', 'Semois'],
  Latakia: ['Cyprian Latakia', 'Syrian Latakia'],
  Oriental: ['Basma', 'Drama', 'Izmir', 'Katerini', 'Samsun', 'Yenidje'],
  Perique: [],
  Cavendish: [],
  'Black Cavendish': [],
  Kentucky: [],
  'Cigar leaf': [],
  Maryland: [],
  Other: [],
} as const;

export type ParentLeaf = keyof typeof VARIETIES_BY_LEAF;
export type Leaf = ParentLeaf | (typeof VARIETIES_BY_LEAF)[ParentLeaf][number];

const LEAF_PARENT_PAIRS = (Object.keys(VARIETIES_BY_LEAF) as ParentLeaf[]).flatMap((parentLeaf) =>
  [parentLeaf, ...VARIETIES_BY_LEAF[parentLeaf]].map((leaf): [Leaf, ParentLeaf] => [leaf, parentLeaf]),
);
const PARENTS_BY_LEAF = new Map<string, ParentLeaf>(LEAF_PARENT_PAIRS);

/** In picker order: each leaf is followed by its varieties. */
export const LEAVES: readonly Leaf[] = LEAF_PARENT_PAIRS.map(([leaf]) => leaf);

/** The parent of a variety, `leaf` itself for a parent, and 'Other' when `leaf` is not in LEAVES. */
export function getParentLeaf(leaf: string): ParentLeaf {
  return PARENTS_BY_LEAF.get(leaf) ?? 'Other';
}
