import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** The rows of a CSV file in test/fixtures/catalog, keyed by its header. */
export function readCatalogFixture(fileName) {
  const text = readFileSync(new URL(`../fixtures/catalog/${fileName}`, import.meta.url), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
