import { waitFor } from '@testing-library/react-native';

import { sync } from '@/stores/sync-store';

import { savePassport } from '../../../server/test/notices/steps';
import { shownTitles } from '../settings/steps';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';

test('a passport 90 days from expiry brings one notification, however often the job runs', async () => {
  const { parent, child } = await createFamily();
  const device = await openApp(parent);
  await savePassport(parent, child, '2027-04-07');

  await server.controls.runJob('send-briefs');
  await waitFor(() => expect(shownTitles(device)).toHaveLength(1));
  await server.controls.runJob('send-briefs');
  await sync();

  expect(shownTitles(device)).toEqual(['Masha’s passport expires in 90 days']);
  expect(await server.controls.pushesTo(parent.id)).toHaveLength(1);
});
