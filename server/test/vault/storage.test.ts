import sharp from 'sharp';
import { expect, test } from 'vitest';

import { tablesNaming } from '../family/stored';
import { paperWith, pdfOf, photoOf } from '../inbox/samples';
import { context, createFamily } from '../support/server';
import { fileDocument } from './steps';

const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };

test('a photo with a GPS tag is stored without it', async () => {
  const { parent } = await createFamily();
  const content = await paperWith(['Passport']).withExif(GPS).jpeg().toBuffer();
  expect((await sharp(content).metadata()).exif).toBeDefined();

  const id = await fileDocument(parent, parent, { files: [{ content, name: 'photo.jpg' }] });

  const { rows } = await context.pool.query('select sealed from files where document_id = $1', [
    id,
  ]);
  const stored = rows.map(({ sealed }) => sharp(context.sealer.openBytes(sealed)).metadata());
  expect((await Promise.all(stored)).map(({ exif }) => exif)).toEqual([undefined]);
});

test('a dump holds no document number', async () => {
  const { parent } = await createFamily();
  const number = 'ZX533812476';

  await fileDocument(parent, parent, { number, files: [await pdfOf(`Passport ${number}`)] });

  expect(await tablesNaming(number)).toEqual([]);
  expect(await tablesNaming(Buffer.from(number).toString('hex'))).toEqual([]);
});

test.each(['original', 'pages/1'])('a dump holds no readable %s', async (part) => {
  const { parent } = await createFamily();
  const id = await fileDocument(parent, parent, { files: [await pdfOf('Passport')] });

  const readable = await parent.unlocked.get(`/documents/${id}/${part}`);

  expect(await tablesNaming(readable.subarray(0, 12).toString('hex'))).toEqual([]);
});

test('an altered sealed file is refused, not served', async () => {
  const { parent } = await createFamily();
  const id = await fileDocument(parent, parent, { files: [await photoOf('Passport')] });
  await context.pool.query(
    'update files set sealed = set_byte(sealed, 99, get_byte(sealed, 99) # 1) where document_id = $1',
    [id],
  );

  const response = await parent.unlocked.request('GET', `/documents/${id}/pages/1`);

  expect(response.body).toEqual({ code: 'serverFault', details: {} });
});

test('a PDF comes back byte for byte', async () => {
  const { parent } = await createFamily();
  const pdf = await pdfOf('Policy', 'Terms');

  const id = await fileDocument(parent, parent, { files: [pdf] });

  expect(await parent.unlocked.get(`/documents/${id}/original`)).toEqual(pdf.content);
});

test('a page is served as a picture that no cache may keep', async () => {
  const { parent } = await createFamily();
  const id = await fileDocument(parent, parent, { files: [await photoOf('Passport')] });

  const { headers } = await parent.unlocked.request('GET', `/documents/${id}/pages/1`);

  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
});

test('a deleted document leaves no page behind', async () => {
  const { parent } = await createFamily();
  const id = await fileDocument(parent, parent, { files: [await photoOf('Passport')] });

  await parent.unlocked.delete(`/documents/${id}`);

  expect(await tablesNaming(id)).toEqual([]);
});
