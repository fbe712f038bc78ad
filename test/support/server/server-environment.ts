import { join } from 'node:path';

export const REPOSITORY_ROOT = join(__dirname, '../../..');

export type Environment = Record<string, string>;

/** Every request of a test comes from one IP address, so those limits are lifted unless a test sets them. */
const UNLIMITED = '1000000';

/** A complete environment for a server on an ephemeral loopback port. */
export function buildServerEnvironment(
  database: { url: string },
  smtp: { url: string },
  overrides: Environment = {},
): Environment {
  return {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'journal@example.com',
    AUTH_SECRET: 'a secret that only the tests ever use',
    HOST: '127.0.0.1',
    PORT: '0',
    WEB_DIRECTORY: join(REPOSITORY_ROOT, 'dist/web'),
    REQUESTS_PER_MINUTE: UNLIMITED,
    SIGN_IN_REQUESTS_PER_HOUR: UNLIMITED,
    WHEELS_PER_HOUR: UNLIMITED,
    ...overrides,
  };
}
