import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import * as z from 'zod';
import { errorReplySchema } from '../../src/domain/sync/error-reply';
import type { Loggers } from '../log';
import type { Mailer } from '../mail/mailer';
import type { ServerSettings } from '../settings';

/** A Fastify instance whose routes take zod schemas. */
export type Api = Parameters<FastifyPluginCallbackZod>[0];

export interface Dependencies extends Loggers {
  pool: Pool;
  mailer: Mailer;
  settings: ServerSettings;
}

export const ERROR_REPLIES = { '4xx': errorReplySchema, '5xx': errorReplySchema };
export const NO_CONTENT_REPLIES = { 204: z.undefined().describe('Done'), ...ERROR_REPLIES };
