/** Builds what is shipped: the server's bundle, and the Hermes bundles for iOS and Android. */
import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import server from '../server/package.json';
import { exportPhoneBundle } from './phone-bundle';
import { devSourcesAmong } from './sources';

async function buildServer(): Promise<string[]> {
  await rm('server/dist', { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: ['server/src/main.ts', 'server/src/admin.ts', 'server/src/files/pdf-thread.js'],
    outdir: 'server/dist',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    bundle: true,
    sourcemap: true,
    metafile: true,
    external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@pencilled/')),
  });
  return Object.keys(metafile.inputs);
}

function check(name: string, sources: string[]): void {
  const devSources = devSourcesAmong(sources);
  if (devSources.length > 0) throw new Error(`${name} holds ${devSources.join(', ')}`);
  console.log(`Built ${name} from ${sources.length} sources, none of them in dev/`);
}

check('server/dist', await buildServer());
for (const platform of ['ios', 'android'] as const) {
  const { folder, sources } = await exportPhoneBundle(platform);
  check(folder, sources);
}
