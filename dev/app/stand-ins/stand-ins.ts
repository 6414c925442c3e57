import type { Services } from '@/services/device/services';

import { type AppEventsStandIn, createAppEventsStandIn } from './app-events';
import { type BackgroundSyncStandIn, createBackgroundSyncStandIn } from './background-sync';
import { type BillingStandIn, createBillingStandIn } from './billing';
import { type BiometricsStandIn, createBiometricsStandIn } from './biometrics';
import { type CalendarStandIn, createCalendarStandIn } from './calendar';
import { type CameraStandIn, createCameraStandIn } from './camera';
import { createFilesStandIn, type FilesStandIn } from './files';
import { createNotificationsStandIn, type NotificationsStandIn } from './notifications';
import { createPickersStandIn, type PickersStandIn } from './pickers';
import { secureStoreStandIn } from './secure-store';
import { createShareSheetStandIn, type ShareSheetStandIn } from './share-sheet';
import { createSystemStandIn, type SystemStandIn } from './system';
import { createVoiceStandIn, type VoiceStandIn } from './voice';

/** A whole phone's services, each with the handles that work it from outside. */
export interface StandIns extends Services {
  readonly appEvents: AppEventsStandIn;
  readonly system: SystemStandIn;
  readonly biometrics: BiometricsStandIn;
  readonly calendar: CalendarStandIn;
  readonly camera: CameraStandIn;
  readonly pickers: PickersStandIn;
  readonly files: FilesStandIn;
  readonly voice: VoiceStandIn;
  readonly shareSheet: ShareSheetStandIn;
  readonly notifications: NotificationsStandIn;
  readonly backgroundSync: BackgroundSyncStandIn;
  readonly billing: BillingStandIn;
}

export function createStandIns(own: Pick<Services, 'apiUrl' | 'phone' | 'DatePicker'>): StandIns {
  const appEvents = createAppEventsStandIn();
  const system = createSystemStandIn();
  const files = createFilesStandIn();

  return {
    get apiUrl() {
      // The dev server hangs up on whatever is sent under this path.
      return appEvents.isConnected() ? own.apiUrl : `${own.apiUrl}/no-signal`;
    },
    phone: own.phone,
    DatePicker: own.DatePicker,
    appEvents,
    system,
    files,
    screenGuard: system,
    secureStore: secureStoreStandIn,
    biometrics: createBiometricsStandIn(),
    calendar: createCalendarStandIn(),
    camera: createCameraStandIn(files),
    pickers: createPickersStandIn(files),
    voice: createVoiceStandIn(files),
    shareSheet: createShareSheetStandIn(files),
    notifications: createNotificationsStandIn(),
    backgroundSync: createBackgroundSyncStandIn(),
    billing: createBillingStandIn(),
    crashReports: { report: console.error },
  };
}
