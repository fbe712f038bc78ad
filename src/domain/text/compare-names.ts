const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Alphabetical order without regard to case or accents. Numbers compare by value: "Box 2" precedes "Box 10". */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}
