import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { SINGLE_RECORD_TIMEOUT_MS } from '../src/domain/sync/limits';
import { registerAccountRoutes } from './account/routes';
import { registerSessionRoutes } from './auth/session-routes';
import { registerSignInRoutes } from './auth/sign-in-routes';
import { registerCommunityRoutes } from './community/routes';
import type { Api, Dependencies } from './http/api';
import { registerErrorHandlers } from './http/api-error';
import { registerAuthentication } from './http/authentication';
import { registerHealthRoute } from './http/health';
import { registerOpenApi } from './http/openapi';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebApp } from './http/web-app';
import { registerSyncRoutes } from './sync/routes';

/** For every route but push. A wheel with every note scored fits. */
const MAX_BODY_BYTES = 16_000;

/** Otherwise a connection that was busy when shutdown began stays open until its keep-alive timeout. */
function closeConnectionsOnShutdown(api: Api): void {
  api.addHook('onResponse', (_request, _reply, done) => {
    if (!api.server.listening) api.server.closeIdleConnections();
    done();
  });
}

export async function buildApp(dependencies: Dependencies): Promise<Api> {
  const { pool, settings, logError } = dependencies;
  const api = Fastify({
    // Fastify's and its plugins' logs hold IP addresses and error messages. See log.ts.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SINGLE_RECORD_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  closeConnectionsOnShutdown(api);

  await registerSecurityHeaders(api, settings);
  await api.register(rateLimit, { max: settings.requestsPerMinute, timeWindow: '1 minute' });
  await api.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  registerAuthentication(api, pool);
  registerErrorHandlers(api, logError);
  await registerOpenApi(api);

  registerHealthRoute(api, dependencies);
  registerSignInRoutes(api, dependencies);
  registerSessionRoutes(api, dependencies);
  registerSyncRoutes(api, dependencies);
  registerAccountRoutes(api, dependencies);
  registerCommunityRoutes(api, dependencies);
  await registerWebApp(api, settings.webDirectory);
  return api;
}
