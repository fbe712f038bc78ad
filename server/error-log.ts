/** `source` is a route pattern or the name of a background task, never a URL. */
export type ErrorLogger = (source: string, error: unknown) => void;

function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}

/** Logs the code alone: a PostgreSQL error's message can quote a note, and an SMTP error's an address. */
export function createErrorLogger(writeLine: (line: string) => void): ErrorLogger {
  return (source, error) =>
    writeLine(JSON.stringify({ time: new Date().toISOString(), source, code: getErrorCode(error) }));
}

/** For failures before the first request, whose messages can hold no user data. */
export function describeStartError(error: unknown): string {
  return error instanceof Error && error.message !== '' ? error.message : getErrorCode(error);
}
