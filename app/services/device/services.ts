import type { AppEvents } from './app-events';
import type { BackgroundSync } from './background-sync';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { DeviceCalendar } from './calendar';
import type { Camera } from './camera';
import type { CrashReports } from './crash-reports';
import type { DatePicker } from './date-picker';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { Phone } from './phone';
import type { Pickers } from './pickers';
import type { ScreenGuard } from './screen-guard';
import type { SecureStore } from './secure-store';
import type { ShareSheet } from './share-sheet';
import type { System } from './system';
import type { Voice } from './voice';

/** All that the app asks of the world outside it. An entry point hands it to `<App>`. */
export interface Services {
  readonly apiUrl: string;
  readonly phone: Phone;
  readonly appEvents: AppEvents;
  readonly system: System;
  readonly secureStore: SecureStore;
  readonly biometrics: Biometrics;
  readonly screenGuard: ScreenGuard;
  readonly DatePicker: DatePicker;
  readonly calendar: DeviceCalendar;
  readonly camera: Camera;
  readonly pickers: Pickers;
  readonly files: Files;
  readonly voice: Voice;
  readonly shareSheet: ShareSheet;
  readonly notifications: Notifications;
  readonly backgroundSync: BackgroundSync;
  readonly billing: Billing;
  readonly crashReports: CrashReports;
}

let provided: Services | undefined;

export function provideServices(given: Services): void {
  provided = given;
}

export function services(): Services {
  if (!provided) throw new Error('The app has not been started');
  return provided;
}
