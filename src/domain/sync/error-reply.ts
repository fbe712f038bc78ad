import * as z from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  invalidCode: 401,
  invalidAccessToken: 401,
  invalidRefreshToken: 403,
  notFound: 404,
  unknownMark: 409,
  bodyTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  mailUnavailable: 503,
  databaseUnavailable: 503,
};
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The body of every failed reply of the API. */
export const errorReplySchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
