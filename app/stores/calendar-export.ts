import { calendarExportSchema } from '@pencilled/core/households';

import { unlockedApi } from '@/services/api';
import { services } from '@/services/device/services';

import { withUnlock } from './lock-store';

export async function exportCalendar(): Promise<void> {
  const { ics } = await withUnlock(() =>
    unlockedApi.get('/household/export', calendarExportSchema),
  );
  await services().files.sendOut({
    name: 'Pencilled.ics',
    mimeType: 'text/calendar',
    content: ics,
  });
}
