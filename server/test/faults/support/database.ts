import pg from 'pg';
import { afterAll, onTestFinished } from 'vitest';

import { createDatabase, databaseUrlFor, dropDatabase } from '../../../../dev/server/databases';
import { scratchDatabaseName } from '../../../../dev/server/testing/template';
import { until } from './waiting';

/** A database with no tables, which the given hook drops. Gives its address. */
export async function createEmptyDatabase(whenDone) {
  const name = scratchDatabaseName();
  await createDatabase(name);
  whenDone(() => dropDatabase(name));
  return databaseUrlFor(name);
}

async function connectTo(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client;
}

/** What a test can do to the one database that these servers use, behind their backs. */
export async function meddleWith(databaseUrl, servers) {
  const client = await connectTo(databaseUrl);
  afterAll(() => client.end());
  const query = async (text, ...values) => (await client.query(text, values)).rows;
  const untilNoRows = (text, value) => until(async () => (await query(text, value)).length === 0);

  /** Holds whoever uses a table, in mid-transaction. In `share` mode it can still be read. */
  async function lockTable(table, mode = 'share') {
    const holder = await connectTo(databaseUrl);
    onTestFinished(() => holder.end());
    await holder.query(`begin; lock table ${table} in ${mode} mode`);

    const listHeld = () =>
      query(
        `select pid, application_name as name from pg_locks join pg_stat_activity using (pid)
         where datname = current_database() and relation = $1::regclass and not granted`,
        table,
      );

    function heldServer() {
      return until(async () => {
        const held = await listHeld();
        return servers.find((server) => held.some(({ name }) => name === server.name));
      });
    }

    /** The server's other connections stay, so it can still record what went wrong. */
    async function cutHeldConnection() {
      await heldServer();
      for (const { pid } of await listHeld()) await query('select pg_terminate_backend($1)', pid);
    }

    return { heldServer, cutHeldConnection, release: () => holder.query('rollback') };
  }

  /** Returns once the connections have ended. */
  async function cutConnections() {
    const cut = await query(
      `select pid, pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = any($1)`,
      servers.map(({ name }) => name),
    );
    const pids = cut.map(({ pid }) => pid);
    await untilNoRows('select from pg_stat_activity where pid = any($1)', pids);
  }

  async function allowConnections(isAllowed) {
    const outside = await connectTo(databaseUrlFor('postgres'));
    await outside.query(`alter database ${client.database} allow_connections ${isAllowed}`);
    await outside.end();
  }

  /** To the servers, this is the same as PostgreSQL being down. */
  async function whileAway(work) {
    await allowConnections(false);
    await cutConnections();
    return work().finally(() => allowConnections(true));
  }

  async function startJob(name) {
    const [{ id }] = await query('select id from graphile_worker.add_job($1)', name);
    return id;
  }

  /** Has a server run a job that the clock would start, and waits for its end. */
  async function runJob(name) {
    await untilNoRows('select from graphile_worker.jobs where id = $1', await startJob(name));
  }

  return { query, lockTable, cutConnections, whileAway, startJob, runJob };
}
