import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PASSPORT_TEXT, SMALL_PHOTO } from '../../../server/test/vault/samples';
import { fileDocument } from '../../../server/test/vault/steps';
import { openLetter } from '../cards/steps';
import { createDevice, openApp, WIDE } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';
import { openPassport, openVault } from './steps';

test('documents stand under their owners, the most urgent first', async () => {
  const { parent, child, sibling } = await createFamily();
  await fileDocument(parent, child, { expiresOn: '2030-09-02' });
  await fileDocument(parent, sibling, { expiresOn: '2027-04-05' });

  await openVault(parent);

  const lines = screen.getAllByText(/^(Leo|Masha|\d+ (days|years))$/);
  expect(lines.map((line) => line.props.children)).toEqual(['Leo', '88 days', 'Masha', '3 years']);
});

test('Today tells a parent what expires soon', async () => {
  const { parent, child, sibling } = await createFamily();
  await fileDocument(parent, child, { expiresOn: '2030-09-02' });
  await fileDocument(parent, sibling, { expiresOn: '2027-04-05' });

  await openApp(parent);

  expect(await screen.findByRole('button', { name: /passport/ })).toHaveTextContent(
    /Leo’s passport88 days$/,
  );
});

test('a wide vault opens on what to renew within a year', async () => {
  const { parent, child, sibling } = await createFamily();
  await fileDocument(parent, child, { expiresOn: '2028-01-08' });
  await fileDocument(parent, sibling, { expiresOn: '2028-01-07' });

  await openVault(parent, { size: WIDE });

  expect(screen.getByText(/’s passport/)).toHaveTextContent('Leo’s passport');
});

test('a number is masked until it is tapped', async () => {
  await openPassport();

  expect(screen.queryByText(/533812476/)).toBeNull();
});

test("no number reaches the phone's storage", async () => {
  await openPassport();

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(stored)).not.toContain('533812476');
});

test('the next page is fetched past every cache', async () => {
  const { id } = await openPassport({ files: [SMALL_PHOTO, SMALL_PHOTO] });

  await tap('Next page');

  await screen.findByText('Page 2 of 2');
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: `${server.apiUrl}/documents/${id}/pages/2` },
    cachePolicy: 'none',
  });
});

test('a chosen page is sent out as a JPEG', async () => {
  const { device } = await openPassport({ files: [SMALL_PHOTO, SMALL_PHOTO] });

  await tap('Send a copy');
  await tap('Page 2');

  await waitFor(() => expect(device.files.sentOut).toHaveLength(1));
  const [{ name, content }] = device.files.sentOut;
  expect([name, ...content.slice(0, 2)]).toEqual(['Passport - Leo.jpg', 0xff, 0xd8]);
});

test('an open document can be locked from a narrow header', async () => {
  await openPassport();

  await tap('Lock now');

  expect(await screen.findByText('The vault is locked')).toBeOnTheScreen();
});

test('a deleted document leaves the list', async () => {
  await openPassport();

  await tap('More actions');
  await tap('Delete');
  await screen.findByText('Delete this document?');
  await tap('Delete');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a document that the other parent deletes is said to be gone', async () => {
  const { parent, otherParent } = await createFamily();
  const id = await fileDocument(parent, parent);
  await openVault(parent);
  await tap(/^Passport/);

  await otherParent.unlocked.delete(`/documents/${id}`);

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

test('an adult child reads their own passport in their private space', async () => {
  const { parent, sibling } = await createFamily();
  await fileDocument(parent, sibling);
  const now = '2034-06-02T09:00:00Z';
  await server.controls.setClock(now);
  await openApp(sibling, { device: createDevice({ now }) });

  await openSection('Private space');
  await tap('Unlock');
  await tap('Documents', 'tab');
  await tap(/^Passport/);
  await tap('Show the number');

  expect(await screen.findByText('533812476')).toBeOnTheScreen();
});

test("a passport's card in the Inbox is corrected on its way to the vault", async () => {
  const { parent, child } = await createFamily();
  const sender = { ...parent.unlocked, credentials: parent.credentials };
  await openLetter(sender, PASSPORT_TEXT);
  await tap('Unlock');

  await tap('Edit');
  await tap('Masha', 'radio');
  await tap('Save and approve');

  await waitFor(async () => {
    const { expiries } = await parent.snapshot();
    expect(expiries).toMatchObject([{ memberId: child.id, expiresOn: '2027-04-05' }]);
  });
});
