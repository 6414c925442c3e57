import type { Dependencies } from './context';
import { describeFailure } from './failures';
import type { Server } from './http/server';
import { startWorker } from './jobs/worker';
import { whenAskedToEnd } from './program';
import { type ServerSettings, SetupError } from './settings';

const IDLE_CHECK_MS = 100;

function refuseAddress(error: unknown): never {
  const { code } = describeFailure(error);
  throw new SetupError(`HOST or PORT is wrong: the server cannot listen there (${code})`);
}

/** Closing drops only the connections that are idle at that moment. The rest would be kept alive. */
function finishRequests(server: Server): Promise<void> {
  const check = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_MS);
  return server.close().finally(() => clearInterval(check));
}

/** Answers requests and runs jobs. Asked to end, the process finishes the work in hand first. */
export async function serve(
  server: Server,
  dependencies: Dependencies,
  settings: ServerSettings,
): Promise<void> {
  const { log, pool } = dependencies;
  const report = (error: unknown): void => log.error(describeFailure(error), 'unhandled failure');
  // The queue does not await its own note that a job has ended, which fails in a database outage.
  process.on('unhandledRejection', report);

  const askedToEnd = whenAskedToEnd();
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch(refuseAddress);
  const worker = await startWorker(dependencies);

  void askedToEnd
    .then(() => Promise.allSettled([finishRequests(server), worker.stop()]))
    .then(() => pool.end())
    .then(() => process.exit(0));
}
