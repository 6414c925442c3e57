import { provideServices, type Services } from '@/services/device/services';
import type { Stop } from '@/utils/emitter';

import { startClock } from './clock-store';
import { startDeviceCalendar, updateDeviceCalendar } from './device-calendar-store';
import { startHousehold } from './household-store';
import { startLiveUpdates } from './live-updates';
import { startLock } from './lock-store';
import { startNavigation } from './navigation-store';
import { startNotices } from './notices-store';
import { startPassingFiles } from './passing-files';
import { loadPreferences } from './preferences-store';
import { startSession } from './session-store';
import { startSetup } from './setup-store';
import { startShares } from './shares';
import { startSync, sync } from './sync-store';
import { hideToast } from './toast-store';
import { startUploads } from './uploads-store';

/** Each sets its store from storage and starts listening. Later ones count on earlier ones. */
const STARTERS: (() => Stop | Promise<Stop>)[] = [
  startClock,
  startSession,
  startSetup,
  startNavigation,
  startLock,
  startHousehold,
  startSync,
  startDeviceCalendar,
  startPassingFiles,
  startUploads,
  startShares,
  startNotices,
  startLiveUpdates,
];

const stops: Stop[] = [];
let started: Promise<void> | undefined;

async function start(services: Services): Promise<void> {
  provideServices(services);
  await loadPreferences();
  for (const starter of STARTERS) stops.push(await starter());
}

/** The screens and a background sync share one start, whichever of them comes first. */
export function startApp(services: Services): Promise<void> {
  started ??= start(services);
  return started;
}

export function stopApp(): void {
  started = undefined;
  for (const stop of stops.splice(0).reverse()) stop();
  hideToast();
}

/** What the system runs now and then while the app is closed. */
export async function syncInBackground(services: Services): Promise<void> {
  await startApp(services);
  await sync();
  await updateDeviceCalendar();
}
