import { existsSync } from 'node:fs';
import { basename, extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';
import { ApiError } from './api-error';
import { PUBLIC_ROUTE } from './authentication';

const API_PATH = /^(auth|sync|community|account|health)(\/|$)/;

/** Expo's content hash, as in `main-<hash>.js`, `font.<hash>.ttf` and `icon.<hash>@2x.png`. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_NAME.test(basename(filePath)) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the web export. Without one, the server is the API alone. */
export async function registerWebApp(api: Api, webDirectory: string): Promise<void> {
  if (!existsSync(webDirectory)) return;
  await api.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, filePath) => void reply.header('cache-control', getCacheControl(filePath)),
  });
  api.get<{ Params: { '*': string } }>(
    '/*',
    { schema: { ...PUBLIC_ROUTE, hide: true }, config: { rateLimit: false } },
    (request, reply) => {
      const path = request.params['*'];
      if (API_PATH.test(path)) throw new ApiError('notFound');
      // A missing file stays a 404, so that no cache stores index.html under a script's URL.
      return reply.sendFile(extname(path) === '' ? 'index.html' : path);
    },
  );
}
