import { randomUUID } from 'node:crypto';

import {
  addEvent,
  deletionOf,
  editOf,
  restorationOf,
  someEvent,
  SWIMMING,
} from '../../calendar/steps';
import { addSharedReminder, GOGGLES } from '../../chat/steps';

function withEvent(describe) {
  return async ({ parent }) => {
    const event = await addEvent(parent);
    return { id: event.id, ...describe(event) };
  };
}

export const CALENDAR_REQUESTS = {
  'GET /events': withEvent(() => ({ query: '?from=2027-01-04&to=2027-01-10' })),
  'POST /events/search': withEvent(({ title }) => ({ body: { text: title } })),
  'GET /events/:id': ({ parent }) => addEvent(parent),
  'PUT /events/:id': withEvent(() => ({ body: someEvent({ title: 'Zoo' }) })),
  'POST /events/:id/edit': withEvent((event) => ({ body: editOf(event, { title: 'Zoo' }) })),
  'POST /events/:id/deletion': withEvent((event) => ({ body: deletionOf(event) })),
  'POST /events/:id/restoration': async ({ parent }) => {
    const title = `Swimming ${randomUUID()}`;
    const series = await addEvent(parent, { ...SWIMMING, title, skippedDates: ['2027-01-19'] });
    return { id: series.id, body: restorationOf(series, '2027-01-19') };
  },
  'PUT /reminders/:id': async ({ parent }) => ({
    id: await addSharedReminder(parent),
    body: GOGGLES,
  }),
  'DELETE /reminders/:id': async ({ parent }) => ({ id: await addSharedReminder(parent) }),
};
