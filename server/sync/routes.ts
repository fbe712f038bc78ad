import { constants as zlibConstants } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { MAX_PUSH_BODY_BYTES } from '../../src/domain/sync/limits';
import {
  pullQuerySchema,
  pullReplySchema,
  pushQuerySchema,
  pushReplySchema,
  pushRequestSchema,
} from '../../src/domain/sync/protocol';
import { ERROR_REPLIES, type Api, type Dependencies } from '../http/api';
import { getSession } from '../http/authentication';
import { pullRows } from './pull';
import { pushRows } from './push';

/** With the default of 16 kB, one reply makes about a hundred round trips to the thread pool. */
const COMPRESSION_CHUNK_BYTES = 512 * 1024;

/** A pull is compressed once for one reader, so the fastest level is the best trade. */
const FASTEST_COMPRESSION = {
  brotliOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, level: zlibConstants.Z_BEST_SPEED },
};

const pullSchema = {
  summary: "Return a collection's rows that changed after a checkpoint",
  querystring: pullQuerySchema,
  response: { 200: pullReplySchema, ...ERROR_REPLIES },
};

const pushSchema = {
  summary: 'Merge rows into a collection',
  querystring: pushQuerySchema,
  body: pushRequestSchema,
  response: { 200: pushReplySchema, ...ERROR_REPLIES },
};

export function registerSyncRoutes(api: Api, { pool, settings }: Dependencies): void {
  api.get(
    '/sync/pull',
    { schema: pullSchema, compress: FASTEST_COMPRESSION },
    async (request, reply: FastifyReply) => {
      const json = await pullRows(pool, { ...request.query, userId: getSession(request).userId });
      // Fastify sends a string with a content type as it is, without the reply schema's serialiser.
      return reply.type('application/json').send(json);
    },
  );

  api.post('/sync/push', { schema: pushSchema, bodyLimit: MAX_PUSH_BODY_BYTES }, (request) => {
    const push = { ...request.query, rows: request.body.rows, userId: getSession(request).userId };
    return pushRows(pool, push, settings.accountStorageBytes);
  });
}
