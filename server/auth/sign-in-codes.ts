import { createHmac, randomInt } from 'node:crypto';
import type { Pool } from 'pg';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
} from '../../src/domain/account/protocol';

const MAX_SENDS_PER_HOUR = 5;
const MAX_SENDS_PER_DAY = 10;
const MAX_TRIES_PER_CODE = 5;
const MAX_TRIES_PER_HOUR = 10;
const MAX_TRIES_PER_DAY = 20;

/** SQL that is true when fewer than `maxCount` of the times in `column`, newest first, are within `interval`. */
function buildLimitCondition(column: string, maxCount: number, interval: string): string {
  return `coalesce(codes.${column}[${maxCount}] <= now() - interval '${interval}', true)`;
}

// Each statement checks and counts under one row lock, so parallel requests cannot pass a limit together.
const ISSUE_CODE = `
  INSERT INTO sign_in_codes AS codes (email_hash, code_hash, expires_at, send_times)
  VALUES ($1, $2, now() + interval '${CODE_LIFETIME_MINUTES} minutes', ARRAY[now()])
  ON CONFLICT (email_hash) DO UPDATE
  SET code_hash = excluded.code_hash,
      expires_at = excluded.expires_at,
      code_try_count = 0,
      send_times = (now() || codes.send_times)[:${MAX_SENDS_PER_DAY}]
  WHERE ${buildLimitCondition('send_times', 1, `${CODE_RESEND_INTERVAL_SECONDS} seconds`)}
    AND ${buildLimitCondition('send_times', MAX_SENDS_PER_HOUR, '1 hour')}
    AND ${buildLimitCondition('send_times', MAX_SENDS_PER_DAY, '24 hours')}`;

const REDEEM_CODE = `
  UPDATE sign_in_codes AS codes
  SET code_hash = nullif(code_hash, $2),
      code_try_count = code_try_count + 1,
      try_times = (now() || try_times)[:${MAX_TRIES_PER_DAY}]
  WHERE email_hash = $1 AND code_hash IS NOT NULL AND expires_at > now()
    AND code_try_count < ${MAX_TRIES_PER_CODE}
    AND ${buildLimitCondition('try_times', MAX_TRIES_PER_HOUR, '1 hour')}
    AND ${buildLimitCondition('try_times', MAX_TRIES_PER_DAY, '24 hours')}
  RETURNING code_hash IS NULL AS "isMatch"`;

const REVOKE_CODE = `
  UPDATE sign_in_codes SET code_hash = NULL, send_times = send_times[2:]
  WHERE email_hash = $1 AND code_hash = $2`;

interface SignInCodes {
  /** Replaces the address's code. Returns null when the address is at a send limit. */
  issueCode(email: string): Promise<string | null>;
  /** Undoes `issueCode` for a code that could not be mailed, so that it does not count as a send. */
  revokeCode(email: string, code: string): Promise<void>;
  /** Counts one try, and consumes the code if it matches. */
  redeemCode(email: string, code: string): Promise<boolean>;
}

export function createSignInCodes(pool: Pool, authSecret: string): SignInCodes {
  const computeHmac = (text: string): Buffer => createHmac('sha256', authSecret).update(text).digest();
  const getHashes = (email: string, code: string): Buffer[] => [
    computeHmac(email),
    computeHmac(`${email} ${code}`),
  ];
  return {
    async issueCode(email) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const { rowCount } = await pool.query(ISSUE_CODE, getHashes(email, code));
      return rowCount === 1 ? code : null;
    },
    async revokeCode(email, code) {
      await pool.query(REVOKE_CODE, getHashes(email, code));
    },
    async redeemCode(email, code) {
      const { rows } = await pool.query<{ isMatch: boolean }>(REDEEM_CODE, getHashes(email, code));
      return rows[0]?.isMatch ?? false;
    },
  };
}

/** A row outlives its code by the longest limit window. */
export async function deleteExpiredCodes(pool: Pool): Promise<void> {
  await pool.query(`DELETE FROM sign_in_codes WHERE expires_at < now() - interval '24 hours'`);
}
