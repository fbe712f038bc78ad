// Writes a Brotli copy of each script and font, so that the server need not compress them for every visitor.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

const WEB_DIRECTORY = 'dist/web';
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const fileNames = readdirSync(WEB_DIRECTORY, { recursive: true, encoding: 'utf8' });
for (const fileName of fileNames.filter((name) => /\.(js|ttf)$/.test(name))) {
  const path = join(WEB_DIRECTORY, fileName);
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), BROTLI_OPTIONS));
}
