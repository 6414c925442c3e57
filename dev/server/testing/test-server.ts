import type { Language } from '@pencilled/core/fields';
import { openDependencies } from '@pencilled/server/dependencies';
import type { Dependencies } from '@pencilled/server/context';
import type { Server } from '@pencilled/server/http/server';
import { JOBS } from '@pencilled/server/jobs/worker';
import type { PushPayload } from '@pencilled/server/notices/push';

import { createDatabase, databaseUrlFor, dropDatabase } from '../databases';
import { seedDemoFamily } from '../demo/seed';
import { buildDevServer } from '../dev-server';
import { createFamily, type Family, type FamilyOptions } from '../families';
import { createOfflineModel } from '../offline-reader/offline-model';
import { runQueuedJobs } from '../queued-jobs';
import { devSettings } from '../settings';
import { createScriptedModel, type ModelCall, type Scripted } from './scripted-model';
import { scratchDatabaseName } from './template';
import { TEST_START } from './test-start';

type SentPush = PushPayload & { readonly memberId: string };

/** What a test can do to its server. Arguments and results are JSON, so this works remotely too. */
export interface Controls {
  createFamily(options?: FamilyOptions): Promise<Family>;
  seedDemoFamily(language: Language): Promise<Family>;
  setClock(instant: string): void;
  /** Fixes what the next call of one of the model's methods does. */
  scriptModel(method: string, scripted: Scripted): void;
  /** Keeps every model call waiting until `releaseModel`. */
  holdModel(): void;
  releaseModel(): void;
  modelCalls(): ModelCall[];
  pushesTo(memberId: string): SentPush[];
  /** Runs a job that the clock would start. */
  runJob(name: string): Promise<void>;
  runQueuedJobs(): Promise<void>;
  reset(): Promise<void>;
}

export interface TestServer {
  readonly server: Server;
  readonly dependencies: Dependencies;
  readonly controls: Controls;
  readonly databaseUrl: string;
  close(): Promise<void>;
}

/** The real server on a database of its own, with a set clock, a scripted model and recorded push. */
export async function startTestServer(
  template: string,
  overrides: Partial<Dependencies> = {},
): Promise<TestServer> {
  const database = scratchDatabaseName();
  await createDatabase(database, template);
  const settings = devSettings({ DATABASE_URL: databaseUrlFor(database), LOG_LEVEL: 'error' });
  const scripted = createScriptedModel(createOfflineModel());
  const real = await openDependencies(settings, {
    model: scripted.model,
    modelProvider: 'Example AI',
  });

  let now = TEST_START;
  const pushes: SentPush[] = [];
  const dependencies: Dependencies = {
    ...real,
    clock: { now: () => new Date(now) },
    push: {
      send(memberId, payload) {
        pushes.push({ ...payload, memberId });
        return real.push.send(memberId, payload);
      },
    },
    // Every test calls from one address.
    requestsPerMinute: Number.MAX_SAFE_INTEGER,
    ...overrides,
  };
  const server = await buildDevServer(dependencies);

  const controls: Controls = {
    createFamily: (options) => createFamily(dependencies, options),
    seedDemoFamily: (language) => seedDemoFamily(dependencies, language),
    setClock(instant) {
      now = instant;
    },
    scriptModel: scripted.script,
    holdModel: scripted.hold,
    releaseModel: scripted.release,
    modelCalls: () => scripted.calls,
    pushesTo: (memberId) => pushes.filter((push) => push.memberId === memberId),
    runJob(name) {
      const job = JOBS.find((each) => each.name === name);
      if (!job) throw new Error(`There is no job named ${name}`);
      return job.run(dependencies, {});
    },
    runQueuedJobs: () => runQueuedJobs(dependencies),
    async reset() {
      now = TEST_START;
      scripted.reset();
      await dependencies.pool.query(
        'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
      );
    },
  };

  async function close(): Promise<void> {
    await server.close();
    await dependencies.pool.end();
    await dropDatabase(database);
  }

  return { server, dependencies, controls, databaseUrl: settings.DATABASE_URL, close };
}
