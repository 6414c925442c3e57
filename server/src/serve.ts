import type { Dependencies } from './context';
import type { Server } from './http/server';
import { startWorker } from './jobs/worker';
import { stopOnSignal } from './program';
import type { ServerSettings } from './settings';

/** Answers requests and runs jobs until the process is asked to end. */
export async function serve(
  server: Server,
  dependencies: Dependencies,
  settings: ServerSettings,
): Promise<void> {
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const worker = await startWorker(dependencies);

  stopOnSignal(async () => {
    await server.close();
    await worker.stop();
    await dependencies.pool.end();
  });
}
