import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './expo';

interface PhoneBundle {
  readonly folder: string;
  readonly bytes: number;
  readonly sources: string[];
}

/** Exports the production entry as Hermes bytecode. */
export async function exportPhoneBundle(platform: 'ios' | 'android'): Promise<PhoneBundle> {
  const output = `dist/${platform}`;
  await runExpo('app', ['export', '--platform', platform, '--source-maps', '--output-dir', output]);

  const folder = path.join('app', output);
  const { fileMetadata } = JSON.parse(await readFile(path.join(folder, 'metadata.json'), 'utf8'));
  const bundle = path.join(folder, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  return { folder, sources, bytes: (await stat(bundle)).size };
}
