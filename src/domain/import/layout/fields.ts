export const IMPORT_KINDS = ['cellarItems', 'pipes', 'pages'] as const;
/** The collection that a sheet's rows belong to. */
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can hold. The labels are also the headers of our own CSV export, so changing one changes that format. */
export const FIELD_LABELS = {
  house: 'House',
  blend: 'Blend',
  style: 'Style',
  substyle: 'Substyle',
  cut: 'Cut',
  leaf: 'Leaf',
  flavorings: 'Flavoring',
  strength: 'Strength',
  country: 'Country',

  count: 'How many',
  openCount: 'How many open',
  sealedCount: 'How many sealed',
  headedCount: 'How many of this size',
  weight: 'Weight',
  totalWeight: 'Total weight',
  weightUnit: 'Unit',
  container: 'Container',
  location: 'Location',
  cost: 'Cost',
  totalCost: 'Total cost',
  currency: 'Currency',
  value: 'Value',
  totalValue: 'Total value',
  valueCurrency: 'Value currency',
  status: 'Status',
  tinDate: 'Tin date',
  purchasedAt: 'Purchase date',
  cellaredAt: 'Cellared date',
  openedAt: 'Opened date',
  finishedAt: 'Finished date',
  disposedAt: 'Parted with',
  buyAgain: 'Buy again',

  openBulkWeight: 'Bulk open',
  sealedBulkWeight: 'Bulk cellared',
  totalBulkWeight: 'Total bulk',
  bulkCellaredAt: 'Bulk cellared date',
  pouchCount: 'Total pouches',
  openPouchCount: 'Pouches open',
  sealedPouchCount: 'Pouches cellared',
  pouchWeight: 'Pouch size',
  pouchCellaredAt: 'Pouch cellared date',

  name: 'Name',
  maker: 'Maker',
  shape: 'Shape',
  material: 'Material',
  provenance: 'Provenance',
  condition: 'Condition',
  acquiredAt: 'Acquired',

  tastedAt: 'Date',
  time: 'Time',
  pipe: 'Pipe',
  rating: 'Rating',
  flavors: 'Flavors',
  stampCode: 'Stamp',

  recordId: 'Journal ID',
  pipeId: 'Journal pipe ID',
  cellarItemId: 'Journal tin ID',

  notes: 'Notes',
  extra: 'Add to notes',
  ignored: 'Leave out',
};

export type Field = keyof typeof FIELD_LABELS;

/** A row needs one of these to be a record. */
export const NAME_FIELDS: Record<ImportKind, Field[]> = {
  cellarItems: ['blend'],
  pages: ['blend'],
  pipes: ['name', 'maker', 'shape'],
};
