import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/hourkin';
const ENV_FILE_URL = new URL('../.env', import.meta.url);
const UNDEFINED_DATABASE = '3D000';

/** DATABASE_URL from the environment, else from .env, else the local server's usual address. */
export const getDatabaseUrl = (): string => {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
};

/** Runs one statement on a connection of its own. */
export const runSql = async <Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> => {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
};

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
};

const createDatabaseIfAbsent = async (databaseUrl: string): Promise<void> => {
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runSql(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
};

/** Creates the database if it is absent. A failure has a two-line message that says what to set. */
export const ensureDatabase = async (databaseUrl: string): Promise<void> => {
  try {
    await createDatabaseIfAbsent(databaseUrl);
  } catch (error) {
    const reason = error instanceof Error && error.message ? error.message : 'connection refused';
    throw new Error(
      `Cannot use PostgreSQL: ${reason}.\n` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/hourkin in the environment or in .env.',
      { cause: error },
    );
  }
};

/** Creates an empty database with a random name on the server of DATABASE_URL. */
export const createTemporaryDatabase = async () => {
  const name = `hourkin_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    drop: async (): Promise<void> => {
      await runSql(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
};
