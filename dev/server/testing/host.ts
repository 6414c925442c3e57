/**
 * Hosts test servers for tests that run in another runtime: Jest's phone presets and Chromium.
 * It prints its own address, and ends when its standard input does.
 */
import { once } from 'node:events';

import { queueOptions } from '@pencilled/server/jobs/worker';
import { runProgram } from '@pencilled/server/program';
import Fastify from 'fastify';
import { run } from 'graphile-worker';

import { dropDatabase } from '../databases';
import { createTemplateDatabase } from './template';
import { type Controls, startTestServer } from './test-server';

interface Hosted {
  readonly controls: Controls;
  close(): Promise<void>;
}

interface ControlCall {
  readonly apiUrl: string;
  readonly name: keyof Controls;
  readonly values: unknown[];
}

await runProgram(async () => {
  const template = await createTemplateDatabase();
  const hosted = new Map<string, Hosted>();
  const host = Fastify();

  host.post('/start', async () => {
    const { server, dependencies, controls, close } = await startTestServer(template);
    const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    const worker = await run(queueOptions(dependencies));
    hosted.set(apiUrl, {
      controls,
      async close() {
        hosted.delete(apiUrl);
        controls.releaseModel();
        await worker.stop();
        server.server.closeAllConnections();
        await close();
      },
    });
    return { result: apiUrl };
  });

  host.post<{ Body: ControlCall }>('/control', async ({ body }) => {
    const controls = hosted.get(body.apiUrl)?.controls;
    if (!controls) throw new Error(`No server is hosted at ${body.apiUrl}`);
    return { result: await Reflect.apply(controls[body.name], controls, body.values) };
  });

  host.post<{ Body: { apiUrl: string } }>('/stop', async ({ body }) => {
    await hosted.get(body.apiUrl)?.close();
    return {};
  });

  console.log(await host.listen({ host: '127.0.0.1', port: 0 }));
  await once(process.stdin.resume(), 'end');
  await Promise.all([...hosted.values()].map((each) => each.close()));
  await dropDatabase(template);
  process.exit(0);
});
