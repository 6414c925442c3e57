import { createAppEvents } from './app-events';
import { backgroundSync } from './background-sync';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { camera } from './camera';
import { crashReports } from './crash-reports';
import { SystemDatePicker } from './date-picker';
import { files } from './files';
import { notifications } from './notifications';
import { phone } from './phone';
import { pickers } from './pickers';
import { screenGuard } from './screen-guard';
import { secureStore } from './secure-store';
import type { Services } from './services';
import { shareSheet } from './share-sheet';
import { system } from './system';
import { voice } from './voice';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    phone,
    appEvents: createAppEvents(apiUrl),
    system,
    secureStore,
    biometrics,
    screenGuard,
    DatePicker: SystemDatePicker,
    calendar,
    camera,
    pickers,
    files,
    voice,
    shareSheet,
    notifications,
    backgroundSync,
    billing,
    crashReports,
  };
}
