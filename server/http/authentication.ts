import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import type { Session } from '../../src/domain/account/protocol';
import { authenticateAccessToken } from '../auth/sessions';
import type { Api } from './api';
import { ApiError } from './api-error';

/** Spread into a route's schema to open the route. OpenAPI reads the same value as "no token needed". */
export const PUBLIC_ROUTE = { security: [] };

const SESSION_DECORATOR = 'session';

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError('invalidAccessToken');
  return token;
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>(SESSION_DECORATOR);
}

/** Requires a valid access token on every route that is not a `PUBLIC_ROUTE`. */
export function registerAuthentication(api: Api, pool: Pool): void {
  api.decorateRequest(SESSION_DECORATOR, null);
  // preParsing runs after the rate limit and before the body is read.
  api.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.schema?.security?.length === 0) return;
    const session = await authenticateAccessToken(pool, getBearerToken(request));
    if (!session) throw new ApiError('invalidAccessToken');
    request.setDecorator(SESSION_DECORATOR, session);
  });
}
