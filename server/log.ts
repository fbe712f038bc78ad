/** `source` is a route pattern or the name of a background task, never a URL. */
export type ErrorLogger = (source: string, error: unknown) => void;

export interface Loggers {
  /** Logs the code alone: a PostgreSQL error's message can quote a note, and an SMTP error's an address. */
  logError: ErrorLogger;
  /** The only record of a deletion outside the database, from which an operator repeats it after a restore. */
  logAccountDeletion: (userId: string) => void;
}

function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}

export function createLoggers(writeLine: (line: string) => void): Loggers {
  const writeEntry = (entry: object): void =>
    writeLine(JSON.stringify({ time: new Date().toISOString(), ...entry }));
  return {
    logError: (source, error) => writeEntry({ source, code: getErrorCode(error) }),
    logAccountDeletion: (userId) => writeEntry({ deletedUserId: userId }),
  };
}

/** For failures before the first request, whose messages can hold no user data. */
export function describeStartError(error: unknown): string {
  return error instanceof Error && error.message !== '' ? error.message : getErrorCode(error);
}
