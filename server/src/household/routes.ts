import { nothingSchema } from '@pencilled/core/fields';
import { calendarExportSchema, householdFieldsSchema } from '@pencilled/core/households';

import type { Routes } from '../http/server';
import { exportCalendar } from './calendar-export';
import { editHousehold } from './households';

export const householdRoutes: Routes = (server, context) => {
  server.put('/household', {
    config: { action: 'manageFamily' },
    schema: { body: householdFieldsSchema.partial(), response: { 200: nothingSchema } },
    handler: (request) => editHousehold(context, request.member, request.body),
  });

  server.get('/household/export', {
    config: { action: 'exportCalendar', needsUnlock: true },
    schema: { response: { 200: calendarExportSchema } },
    handler: (request) => exportCalendar(context, request.member),
  });
};
