import { phone } from '@/services/device/phone';

import { createStandIns, type StandIns } from '../stand-ins/stand-ins';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserOverrides } from './overrides';

export function createBrowserServices(apiUrl: string): StandIns {
  const { now, ...overrides } = browserOverrides();
  return createStandIns({
    apiUrl: overrides.apiUrl ?? apiUrl,
    phone: { ...phone, now: now ? () => new Date(now) : phone.now },
    DatePicker: BrowserDatePicker,
  });
}
