import type { FastifyError, FastifyInstance } from 'fastify';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../../src/domain/sync/error-reply';
import type { ErrorLogger } from '../log';

const MESSAGES: Record<ErrorCode, string> = {
  invalidRequest: 'The request is malformed.',
  invalidCode: 'Code invalid or expired',
  invalidAccessToken: 'The access token is missing, unknown or expired.',
  invalidRefreshToken: 'The refresh token is unknown or expired.',
  notFound: 'No such route or file.',
  unknownMark: 'The mark is unknown. Reset the checkpoints and push every row again.',
  bodyTooLarge: 'The body is too large.',
  rateLimited: 'Too many requests. Try again later.',
  internalError: 'The server could not handle the request.',
  mailUnavailable: 'The code could not be mailed.',
  databaseUnavailable: 'The database does not answer.',
};

/** An error whose code and message are safe to send. Its `cause`, if any, is logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(
    code: ErrorCode,
    { message = MESSAGES[code], cause }: { message?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.code = code;
  }
}

function toApiError(error: FastifyError | ApiError, bodyLimit: number): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = STATUS_BY_ERROR_CODE.internalError } = error;
  if (statusCode >= STATUS_BY_ERROR_CODE.internalError)
    return new ApiError('internalError', { cause: error });
  if (statusCode === STATUS_BY_ERROR_CODE.rateLimited) return new ApiError('rateLimited');
  if (statusCode === STATUS_BY_ERROR_CODE.bodyTooLarge) {
    return new ApiError('bodyTooLarge', { message: `The body is over the limit of ${bodyLimit} bytes.` });
  }
  return new ApiError('invalidRequest', { message: error.message });
}

export function registerErrorHandlers(app: FastifyInstance, logError: ErrorLogger): void {
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound');
  });
  app.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const { code, message, cause } = toApiError(error, request.routeOptions.bodyLimit);
    if (cause) logError(`${request.method} ${request.routeOptions.url ?? 'unknown route'}`, cause);
    return reply.code(STATUS_BY_ERROR_CODE[code]).send({ code, message });
  });
}
