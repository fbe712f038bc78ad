import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { ServerSettings } from '../settings';
import type { Api } from './api';

const PREFLIGHT_CACHE_SECONDS = 7200;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web injects style elements and attributes.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos, picked files and share images are data: and blob: URLs.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  frameSrc: ["'none'"],
  frameAncestors: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
};

export async function registerSecurityHeaders(api: Api, { corsOrigins }: ServerSettings): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    frameguard: { action: 'deny' },
  });
  if (corsOrigins.length > 0) {
    await api.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'DELETE'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });
  }
  // Nothing is cached unless its route says otherwise.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
