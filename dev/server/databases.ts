import { describeFailure } from '@pencilled/server/failures';
import { SetupError } from '@pencilled/server/settings';
import pg from 'pg';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/pencilled';

export const DATABASE_URL = process.env.DATABASE_URL || LOCAL_DATABASE_URL;

/** Another database on the same server. */
export function databaseUrlFor(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function connectToServer(): Promise<pg.Client> {
  try {
    const client = new pg.Client(databaseUrlFor('postgres'));
    await client.connect();
    return client;
  } catch (error) {
    throw new SetupError(
      `PostgreSQL cannot be reached (${describeFailure(error).code ?? 'no answer'}). Start it, ` +
        'or set DATABASE_URL to a server and a user who may create databases, such as\n' +
        `  DATABASE_URL=${LOCAL_DATABASE_URL}`,
    );
  }
}

async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = await connectToServer();
  return client.query(text, values).finally(() => client.end());
}

export async function createDatabase(name: string, template = 'template1'): Promise<void> {
  const names = [name, template].map((each) => pg.escapeIdentifier(each));
  await queryServer(`create database ${names.join(' template ')}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function createMissingDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await createDatabase(name);
}
