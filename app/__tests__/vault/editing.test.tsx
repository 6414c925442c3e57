import { screen } from '@testing-library/react-native';

import { SMALL_PHOTO } from '../../../server/test/vault/samples';
import { documentsOf, fileDocument } from '../../../server/test/vault/steps';
import { server } from '../support/server';
import { tap, type } from '../support/user';
import { openPassport } from './steps';

test('an edit shows in the open document', async () => {
  await openPassport();

  await tap('Edit');
  await type('Issuing country', 'Erewhon');
  await tap('Save to vault');

  expect(await screen.findByText('Erewhon')).toBeOnTheScreen();
});

test("a renewal takes the new document's expiry without the old number", async () => {
  const { parent, device, id } = await openPassport();
  await server.controls.scriptModel('transcribePicture', { answer: 'Expiry 5 APR 2032' });
  device.pickers.willChoose([SMALL_PHOTO]);

  await tap('Renew');
  await tap(/^Choose photos/);
  await tap('Save to vault');

  await screen.findByText('5 years');
  expect(await documentsOf(parent)).toMatchObject([
    { id, type: 'passport', number: '', expiresOn: '2032-04-05' },
  ]);
});

test('pages added to a saved document do not go to the model', async () => {
  const { device } = await openPassport();
  device.pickers.willChoose([SMALL_PHOTO]);

  await tap('Add pages');
  await tap(/^Choose photos/);
  await tap('Save to vault');

  await screen.findByRole('button', { name: 'Send a copy' });
  expect(await server.controls.modelCalls()).toEqual([]);
});

test("an edit that the other parent's overtook says so", async () => {
  const { otherParent, sibling, id } = await openPassport();
  await tap('Edit');
  await fileDocument(otherParent, sibling, { id, country: 'Erewhon' });
  await screen.findByText('Erewhon', { includeHiddenElements: true });

  await tap('Save to vault');

  expect(await screen.findByText(/^Someone else changed this/)).toBeOnTheScreen();
});
