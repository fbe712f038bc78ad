import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSampleJournal } from '../../../dev/demo/sample-journal';
import { buildCustomBlend } from '../../support/record-builders';

export const SAMPLE_DATE = '2026-11-20';

const FEATURES_DIRECTORY = join(__dirname, '../../../src/features');
const TAB_PATHS = ['journal', 'cellar', 'rack', 'palate', 'passport'];

/** Read from the features' sources, so that a new screen is covered without being listed here. */
function listPathPatterns() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('-feature.ts'))
    .flatMap((fileName) => [
      ...readFileSync(join(FEATURES_DIRECTORY, fileName), 'utf8').matchAll(/path: '(.+?)'/g),
    ])
    .map(([, pattern]) => pattern);
}

/** A sample journal, and the URL path of every screen with its parameters taken from that journal. */
export function createJournalWithPaths() {
  const journal = { ...createSampleJournal({}, SAMPLE_DATE), customBlends: [buildCustomBlend()] };
  journal.pages[0].isDeleted = true;
  const page = journal.pages[40];
  const parameters: Record<string, string> = {
    pageId: page.id,
    blendId: journal.customBlends[0].id,
    itemId: journal.cellarItems[0].id,
    pipeId: journal.pipes[0].id,
    familyId: 'smoky',
    year: page.tastedAt.slice(0, 4),
  };
  const patterns = [...TAB_PATHS, ...listPathPatterns(), `blends/${page.blendId}`];
  return {
    journal,
    paths: patterns.map((pattern) => `/${pattern.replace(/:(\w+)\??/g, (_, name) => parameters[name])}`),
  };
}
