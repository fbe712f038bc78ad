import { createTemporaryDatabase, DEFAULT_DATABASE_URL } from './server/temporary-database';

/** Vitest global setup: fails the run at once when the tests could not create their databases. */
export async function setup() {
  try {
    const database = await createTemporaryDatabase();
    await database.drop();
  } catch (cause) {
    throw new Error(
      'The server tests need PostgreSQL. Start it, or set DATABASE_URL to a connection URL whose role may ' +
        `create databases. The default is ${DEFAULT_DATABASE_URL}.`,
      { cause },
    );
  }
}
