// Usage: tsx scripts/check-bundles.ts <output directory>...
// Exits with 1 if a bundle holds a module from dev/ or test/.
// esbuild keeps each module's path in a comment. Metro drops the paths but keeps every export name.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PRODUCTION_DIRECTORIES = ['src', 'server'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
/** Every production bundle exports one of these. Without either, its names cannot be read. */
const ENTRY_EXPORT_NAMES = ['startApp', 'startServer'];
const SOURCE_FILE_PATTERN = /(?<!\.test)\.tsx?$/;
const EXPORT_NAME_PATTERN = /(?<=^export (?:async function|function|const|class) )\w+/gm;
/** A single word, such as `setup`, also occurs in libraries. */
const COMPOUND_NAME_PATTERN = /[a-z][A-Z]|_/;

function listFiles(directories: string[], namePattern: RegExp): string[] {
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => namePattern.test(path))
      .map((path) => join(directory, path)),
  );
}

function readFiles(paths: string[]): string {
  return paths.map((path) => readFileSync(path, 'utf8')).join('\n');
}

function collectIdentifiers(code: string): Set<string> {
  return new Set(code.match(/\w+/g));
}

const productionIdentifiers = collectIdentifiers(
  readFiles(listFiles(PRODUCTION_DIRECTORIES, SOURCE_FILE_PATTERN)),
);

function listDistinctiveExports(modulePath: string): string[] {
  const names = readFiles([modulePath]).match(EXPORT_NAME_PATTERN) ?? [];
  return names.filter((name) => COMPOUND_NAME_PATTERN.test(name) && !productionIdentifiers.has(name));
}

function listProblems(outputDirectory: string): string[] {
  const bundle = readFiles(listFiles([outputDirectory], /\.m?js$/));
  const identifiers = collectIdentifiers(bundle);
  if (!ENTRY_EXPORT_NAMES.some((name) => identifiers.has(name))) {
    return [`${outputDirectory} holds no readable JavaScript bundle of the app or the server.`];
  }

  function isBundled(modulePath: string): boolean {
    const names = listDistinctiveExports(modulePath);
    const hasAllExports = names.length > 0 && names.every((name) => identifiers.has(name));
    return hasAllExports || bundle.includes(`// ${modulePath}\n`);
  }

  return listFiles(FORBIDDEN_DIRECTORIES, SOURCE_FILE_PATTERN)
    .filter(isBundled)
    .map((modulePath) => `${outputDirectory} holds ${modulePath}.`);
}

const outputDirectories = process.argv.slice(2);
if (outputDirectories.length === 0) throw new Error('Expected an output directory, such as dist/web.');
const problems = outputDirectories.flatMap(listProblems);
console.log(problems.join('\n') || `Nothing from dev/ or test/ is in ${outputDirectories.join(', ')}.`);
process.exitCode = problems.length > 0 ? 1 : 0;
