import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURES_DIRECTORY = join(__dirname, '../../fixtures');

/** The sets that `npm run fixtures` has written, one for each format version. */
export function listFormatFixtures() {
  return readdirSync(FIXTURES_DIRECTORY)
    .filter((name) => name.startsWith('format-'))
    .map((name) => {
      const readFile = (fileName: string) => readFileSync(join(FIXTURES_DIRECTORY, name, fileName));
      return { name, readFile, expected: JSON.parse(readFile('expected.json').toString()) };
    });
}
