import { resolve } from 'node:path';
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
const BYTES_PER_MEGABYTE = 1_000_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type Environment = Record<string, string | undefined>;

const countSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected IP addresses or CIDR ranges',
);

const serverEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  WEB_DIRECTORY: z.string().default('dist/web'),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default([]),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  ACCOUNT_STORAGE_MB: countSchema.default(1000),
  REQUESTS_PER_MINUTE: countSchema.default(1200),
  SIGN_IN_REQUESTS_PER_HOUR: countSchema.default(60),
  WHEELS_PER_HOUR: countSchema.default(60),
});

const productionEnvironmentSchema = serverEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
});

export interface ServerSettings {
  databaseUrl: string;
  authSecret: string;
  host: string;
  port: number;
  webDirectory: string;
  trustedProxies: string[];
  corsOrigins: (string | RegExp)[];
  accountStorageBytes: number;
  requestsPerMinute: number;
  signInRequestsPerHour: number;
  wheelsPerHour: number;
}

export interface SmtpSettings {
  url: string;
  from: string;
  isTlsRequired: boolean;
}

/** An empty value counts as not set, since a copy of .env.example leaves the required ones empty. */
function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} is invalid. ${message}.` : `${name} is not set.`;
  });
  throw new Error([...lines, 'Settings come from the environment or .env; see .env.example.'].join('\n'));
}

function toServerSettings(values: z.infer<typeof serverEnvironmentSchema>): ServerSettings {
  return {
    databaseUrl: values.DATABASE_URL,
    authSecret: values.AUTH_SECRET,
    host: values.HOST,
    port: values.PORT,
    webDirectory: resolve(values.WEB_DIRECTORY),
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
    accountStorageBytes: values.ACCOUNT_STORAGE_MB * BYTES_PER_MEGABYTE,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    signInRequestsPerHour: values.SIGN_IN_REQUESTS_PER_HOUR,
    wheelsPerHour: values.WHEELS_PER_HOUR,
  };
}

/** For an entry point that supplies its own mailer. */
export function readServerSettings(environment: Environment): ServerSettings {
  return toServerSettings(parseEnvironment(serverEnvironmentSchema, environment));
}

export function readProductionSettings(environment: Environment): {
  server: ServerSettings;
  smtp: SmtpSettings;
} {
  const values = parseEnvironment(productionEnvironmentSchema, environment);
  // Without STARTTLS, nodemailer would send the SMTP password and the codes in clear text.
  const isTlsRequired = !LOOPBACK_HOSTS.includes(new URL(values.SMTP_URL).hostname);
  return {
    server: toServerSettings(values),
    smtp: { url: values.SMTP_URL, from: values.MAIL_FROM, isTlsRequired },
  };
}
