import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const places = folders.flatMap((folder) => PROGRAM_NAMES.map((name) => path.join(folder, name)));
  const found = places.find((place) => existsSync(place));
  if (!found) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its program.');
  return found;
}

export function chromiumOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH || findChromium(), args: ['--disable-gpu'] };
}
