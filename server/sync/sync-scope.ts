import type { CollectionName } from '../../src/domain/records/collections';
import { ApiError } from '../http/api-error';

/** What every pull and push names. `userId` comes from the access token. */
export interface SyncScope {
  userId: string;
  collection: CollectionName;
  mark?: string;
}

/** A select-list item for a statement whose $1 is the user id and whose $2 is the request's mark. */
export const IS_MARK_KNOWN_COLUMN = `
  ($2::uuid IS NULL OR EXISTS (SELECT FROM sync_marks WHERE user_id = $1 AND mark = $2)) AS "isMarkKnown"`;

/** `account` is missing when it was deleted after the request was authenticated. */
export function assertAccountCanSync<Row extends { isMarkKnown: boolean }>(
  account: Row | undefined,
): asserts account is Row {
  if (!account) throw new ApiError('invalidAccessToken');
  if (!account.isMarkKnown) throw new ApiError('unknownMark');
}
