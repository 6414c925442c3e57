import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import server from '../server/package.json';

/** Holds `main.js` and `admin.js`. They find the migrations and the packages beside this folder. */
export const SERVER_BUNDLE_FOLDER = 'server/dist';

const PROGRAMS: Record<string, string> = {
  main: 'server/src/main.ts',
  admin: 'server/src/admin.ts',
};

/** Builds the server as it is shipped, and returns the sources that went into it. */
export async function bundleServer(
  folder = SERVER_BUNDLE_FOLDER,
  programs = PROGRAMS,
): Promise<string[]> {
  await rm(folder, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { ...programs, 'files/pdf-thread': 'server/src/files/pdf-thread.js' },
    outdir: folder,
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
