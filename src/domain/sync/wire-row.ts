import type { CollectionName, RecordOf } from '../records/collections';
import type { Fields } from '../records/edit';
import { getUpdateTime, isTombstone, type Stored } from '../records/record';
import { cellarItemSchema, pageSchema } from '../records/schemas';

/** A record as it is sent and as the server stores it. Top-level names are snake_case; nested ones are not. */
export type WireRow = Fields;

/** Derived from the edit times for other readers of the API. The merge never reads it. */
const UPDATE_TIME_COLUMN = 'updated_at';

/** Doubles a literal underscore, so that the conversion is reversible for any field name. */
function toSnakeCase(field: string): string {
  return field.replace(/[A-Z_]/g, (character) => `_${character.toLowerCase()}`);
}

function toCamelCase(column: string): string {
  return column.replace(/_([a-z_])/g, (_, character: string) => character.toUpperCase());
}

/** Precomputed for the large collections, where converting names would dominate the cost of a row. */
const COLUMN_BY_FIELD = new Map(
  Object.keys({ ...pageSchema.shape, ...cellarItemSchema.shape }).map((field) => [field, toSnakeCase(field)]),
);
// If a newer release stores a field of this name, it must not collide with the derived column.
COLUMN_BY_FIELD.set('updatedAt', `${UPDATE_TIME_COLUMN}_`);

const FIELD_BY_COLUMN = new Map([...COLUMN_BY_FIELD].map(([field, column]) => [column, field]));

function isFlavorEntry(value: unknown): value is { noteId: string; intensity: unknown } {
  return typeof value === 'object' && value !== null && 'noteId' in value && typeof value.noteId === 'string';
}

/** A malformed value passes through both flavor conversions, so that validation refuses its row alone. */
function toFlavorList(flavors: unknown): unknown {
  if (typeof flavors !== 'object' || flavors === null) return flavors;
  return Object.entries(flavors as Fields).map(([noteId, intensity]) => ({ noteId, intensity }));
}

function fromFlavorList(flavors: unknown): unknown {
  if (!Array.isArray(flavors) || !flavors.every(isFlavorEntry)) return flavors;
  const intensityByNoteId: Fields = {};
  for (const { noteId, intensity } of flavors) {
    if (noteId !== '__proto__') intensityByNoteId[noteId] = intensity;
  }
  return intensityByNoteId;
}

export function toWireRow(collection: CollectionName, record: Stored): WireRow {
  const fields: Fields = record;
  const row: WireRow = {};
  for (const field of Object.keys(fields)) {
    row[COLUMN_BY_FIELD.get(field) ?? toSnakeCase(field)] = fields[field];
  }
  if (collection === 'pages' && 'flavors' in row) row.flavors = toFlavorList(row.flavors);
  // A damaged record may lack its edit times, and must be refused by the server rather than throw here.
  if (!isTombstone(record) && record.editTimes) {
    row[UPDATE_TIME_COLUMN] = new Date(getUpdateTime(record)).toJSON();
  }
  return row;
}

/** The inverse of `toWireRow`. It never throws and validates nothing: see `findRecordError`. */
export function fromWireRow<C extends CollectionName>(collection: C, row: WireRow): Stored<RecordOf<C>> {
  const record: Fields = {};
  for (const column of Object.keys(row)) {
    if (column === UPDATE_TIME_COLUMN) continue;
    const field = FIELD_BY_COLUMN.get(column) ?? toCamelCase(column);
    // Assigning to `__proto__` would let a row pass validation on inherited fields.
    if (field !== '__proto__') record[field] = row[column];
  }
  if (collection === 'pages' && 'flavors' in record) record.flavors = fromFlavorList(record.flavors);
  return record as Stored<RecordOf<C>>;
}
