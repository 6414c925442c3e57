import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import server from '../server/package.json';

/** Holds `main.js` and `admin.js`. They find the migrations and the packages beside this folder. */
export const SERVER_BUNDLE_FOLDER = 'server/dist';

/** Builds the server as it is shipped, and returns the sources that went into it. */
export async function bundleServer(): Promise<string[]> {
  await rm(SERVER_BUNDLE_FOLDER, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: ['server/src/main.ts', 'server/src/admin.ts', 'server/src/files/pdf-thread.js'],
    outdir: SERVER_BUNDLE_FOLDER,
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
