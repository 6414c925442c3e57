import { provideServices, type Services } from '@/services/device/services';
import type { Stop } from '@/utils/emitter';

import { startClock } from './clock-store';
import { startDeviceCalendar } from './device-calendar-store';
import { startHousehold } from './household-store';
import { startLiveUpdates } from './live-updates';
import { startLock } from './lock-store';
import { startNavigation } from './navigation-store';
import { startNotices } from './notices-store';
import { startPassingFiles } from './passing-files';
import { loadPreferences } from './preferences-store';
import { startSession } from './session-store';
import { startSetup } from './setup-store';
import { startSync } from './sync-store';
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
  startNotices,
  startLiveUpdates,
];

const stops: Stop[] = [];

export function stopApp(): void {
  for (const stop of stops.splice(0).reverse()) stop();
  hideToast();
}

export async function startApp(services: Services): Promise<void> {
  stopApp();
  provideServices(services);
  await loadPreferences();
  for (const start of STARTERS) stops.push(await start());
}
