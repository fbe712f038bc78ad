import type * as z from 'zod';
import { errorReplySchema, type ErrorCode } from '../../domain/sync/error-reply';
import { REQUEST_TIMEOUT_MS } from '../../domain/sync/limits';
import type { RequestFailure, RequestResult } from '../../ports/request-result';
import { parseJson } from '../../domain/sync/parse-json';

const NO_CONTENT_STATUS = 204;

export interface ApiRequest<T> {
  method: 'GET' | 'POST' | 'DELETE';
  /** With its query string. */
  path: string;
  /** JSON text. */
  body?: string;
  /** Absent for a route that replies 204. */
  replySchema?: z.ZodType<T>;
  timeoutMs?: number;
}

export type SendRequest = <T = void>(
  request: ApiRequest<T>,
  accessToken?: string,
) => Promise<RequestResult<T>>;

const FAILURE_BY_ERROR_CODE: Partial<Record<ErrorCode, RequestFailure['kind']>> = {
  invalidRequest: 'invalidRequest',
  bodyTooLarge: 'invalidRequest',
  invalidCode: 'invalidCode',
  unknownMark: 'unknownMark',
};

const FAILURE_BY_STATUS: Record<number, RequestFailure['kind']> = {
  401: 'signedOut',
  403: 'forbidden',
  429: 'rateLimited',
};

function interpretReply<T>(response: Response, text: string, replySchema?: z.ZodType<T>): RequestResult<T> {
  if (!response.ok) {
    const errorCode = parseJson(errorReplySchema, text)?.code ?? 'internalError';
    return { kind: FAILURE_BY_ERROR_CODE[errorCode] ?? FAILURE_BY_STATUS[response.status] ?? 'serverError' };
  }
  if (!replySchema && response.status === NO_CONTENT_STATUS) return { kind: 'ok', value: undefined as T };
  // A captive portal answers 200 with its own page, which must not count as an acknowledgement.
  const value = replySchema && parseJson(replySchema, text);
  return value ? { kind: 'ok', value } : { kind: 'serverError' };
}

export function createRequestSender(baseUrl: string): SendRequest {
  const urlPrefix = baseUrl.replace(/\/$/, '');
  return async ({ method, path, body, replySchema, timeoutMs = REQUEST_TIMEOUT_MS }, accessToken) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(urlPrefix + path, {
        method,
        body,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        },
        credentials: 'omit',
        referrerPolicy: 'no-referrer',
        signal: controller.signal,
      });
      const text = await response.text();
      // On Android, Expo's fetch resolves an aborted body with the part that had arrived.
      return controller.signal.aborted ? { kind: 'timeout' } : interpretReply(response, text, replySchema);
    } catch {
      return { kind: controller.signal.aborted ? 'timeout' : 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
  };
}
