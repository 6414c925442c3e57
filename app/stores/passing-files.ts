import { services } from '@/services/device/services';
import type { Stop } from '@/utils/emitter';

import { signOuts } from './session-store';

/** Clears away the copies of whatever was half done when the app was closed or signed out. */
export async function startPassingFiles(): Promise<Stop> {
  const { files, crashReports } = services();
  await files.sweep().catch(crashReports.report);
  return signOuts.on(files.sweep);
}
