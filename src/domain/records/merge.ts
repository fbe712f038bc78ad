import { isMapField, type Fields } from './edit';
import { createTombstone, isTombstone, type BaseRecord, type Stored } from './record';

type Combiner = (key: string, left: unknown, right: unknown) => unknown;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

/** The union of two objects, with `combine` deciding each key that both hold. */
function combineObjects(left: Fields, right: Fields, combine: Combiner): Fields {
  const entries = new Map(Object.entries(left));
  for (const [key, value] of Object.entries(right)) {
    entries.set(key, entries.has(key) ? combine(key, entries.get(key), value) : value);
  }
  return Object.fromEntries(entries);
}

function mergeFields(left: BaseRecord, right: BaseRecord): Fields {
  const leftTimes = new Map(Object.entries(left.editTimes));
  const rightTimes = new Map(Object.entries(right.editTimes));
  const editedKeys = [...leftTimes.keys(), ...rightTimes.keys()];

  const pickLaterValue: Combiner = (fieldKey, leftValue, rightValue) => {
    const timeDifference = (leftTimes.get(fieldKey) ?? 0) - (rightTimes.get(fieldKey) ?? 0);
    if (timeDifference !== 0) return timeDifference > 0 ? leftValue : rightValue;
    return JSON.stringify(leftValue) >= JSON.stringify(rightValue) ? leftValue : rightValue;
  };

  return combineObjects(left, right, (field, leftValue, rightValue) => {
    if (field === 'editTimes') {
      return combineObjects(left.editTimes, right.editTimes, (_, ...times) =>
        Math.max(...(times as number[])),
      );
    }
    // A map field that a newer release added is recognised by the keys of its edit times.
    const hasEntries = isMapField(field) || editedKeys.some((key) => key.startsWith(`${field}.`));
    if (hasEntries && isObject(leftValue) && isObject(rightValue)) {
      return combineObjects(leftValue, rightValue, (key, ...entries) =>
        pickLaterValue(`${field}.${key}`, ...entries),
      );
    }
    return pickLaterValue(field, leftValue, rightValue);
  });
}

/**
 * Merges two copies of one record: per field the later edit wins, and a tie goes to the greater JSON text.
 * A tombstone wins over any content. Commutative, associative and idempotent, so replicas converge in any order.
 */
export function mergeRecords<T extends BaseRecord>(left: Stored<T>, right: Stored<T>): Stored<T> {
  if (!isTombstone(left) && !isTombstone(right)) return mergeFields(left, right) as T;
  const leftLabel = isTombstone(left) ? left.label : '';
  const rightLabel = isTombstone(right) ? right.label : '';
  return createTombstone(left.id, leftLabel > rightLabel ? leftLabel : rightLabel);
}
