import { sync } from '@/stores/sync-store';

import { addEvent } from '../../../server/test/calendar/steps';
import { BRIEF_TIME, runJobAt } from '../../../server/test/notices/steps';
import { shownTitles } from '../settings/steps';
import { createDevice, openApp } from '../support/app';
import { createFamily, server } from '../support/server';

test.each([
  ['no brief on a day with no events', '2027-01-09', []],
  ['a brief on a day with one', '2027-01-08', ['Today: 1 event']],
])('the job at 07:30 sends %s', async (_name, date, titles) => {
  const { parent } = await createFamily();
  await addEvent(parent, { date });

  await runJobAt(server.controls, BRIEF_TIME);
  const device = await openApp(parent, { device: createDevice({ now: BRIEF_TIME }) });
  await sync();

  expect(shownTitles(device)).toEqual(titles);
  expect(await server.controls.pushesTo(parent.id)).toHaveLength(titles.length);
});
