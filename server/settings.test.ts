import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { readProductionSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://journal@db.example.com/journal',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'Pipe Journal <journal@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};
const EXAMPLE = parseEnv(readFileSync('.env.example', 'utf8'));

it('has the defaults that .env.example shows', () => {
  expect(readProductionSettings({ ...EXAMPLE, ...REQUIRED })).toEqual(readProductionSettings(REQUIRED));
});

it('has no secret in .env.example', () => {
  expect(() => readProductionSettings(EXAMPLE)).toThrow('AUTH_SECRET is not set.');
});

it.each([
  ['AUTH_SECRET', 'hunter2'],
  ['DATABASE_URL', 'mysql://journal:hunter2@db.example.com'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['PORT', '99999'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
])('names an invalid %s without its value', (name, value) => {
  const readSettings = () => readProductionSettings({ ...REQUIRED, [name]: value });
  expect(readSettings).toThrow(`${name} is invalid.`);
  expect(readSettings).not.toThrow(value);
});

it.each([
  ['smtp://mail.example.com', true],
  ['smtp://localhost.example.com', true],
  ['smtp://localhost:1025', false],
  ['smtp://[::1]:1025', false],
])('for %s, requires TLS: %s', (url, expected) => {
  expect(readProductionSettings({ ...REQUIRED, SMTP_URL: url }).smtp.isTlsRequired).toBe(expected);
});
