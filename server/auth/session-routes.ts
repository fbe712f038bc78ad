import { credentialsSchema, refreshRequestSchema, sessionSchema } from '../../src/domain/account/protocol';
import { ERROR_REPLIES, NO_CONTENT_REPLIES, type Api, type Dependencies } from '../http/api';
import { ApiError } from '../http/api-error';
import { getBearerToken, getSession, PUBLIC_ROUTE } from '../http/authentication';
import { deleteSession, refreshSession } from './sessions';

const getSessionSchema = {
  summary: "Return the access token's account",
  response: { 200: sessionSchema, ...ERROR_REPLIES },
};

const refreshSchema = {
  ...PUBLIC_ROUTE,
  summary: 'Exchange a refresh token for new tokens',
  body: refreshRequestSchema,
  response: { 200: credentialsSchema, ...ERROR_REPLIES },
};

const signOutSchema = {
  ...PUBLIC_ROUTE,
  summary: 'End a session',
  description: "Takes the session's access token as a bearer token, even an expired one.",
  response: NO_CONTENT_REPLIES,
};

export function registerSessionRoutes(api: Api, { pool }: Dependencies): void {
  api.get('/auth/session', { schema: getSessionSchema }, (request) => getSession(request));

  api.post('/auth/refresh', { schema: refreshSchema }, async ({ body }) => {
    const credentials = await refreshSession(pool, body.refreshToken);
    if (!credentials) throw new ApiError('invalidRefreshToken');
    return credentials;
  });

  api.post('/auth/signout', { schema: signOutSchema }, async (request, reply) => {
    await deleteSession(pool, getBearerToken(request));
    return reply.code(204).send();
  });
}
