import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { files } from '../../src/db/tables/files';
import { context, createFamily } from '../support/server';
import { lockedPdf, paperWith, pdfOf, photoOf, recording } from './samples';
import { multipart, postFiles, TRIP_LETTER } from './steps';

const photo = await photoOf('Dear parents,', TRIP_LETTER);

async function firstPageOf(person, file) {
  const { body: item } = await postFiles(person, [file]);
  return sharp(await person.get(`/inbox/${item.id}/pages/1`)).metadata();
}

function blankPicture(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

test("a photo's metadata is not kept", async () => {
  const { parent } = await createFamily();
  const located = paperWith([]).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

  const page = await firstPageOf(parent, { content: await located.jpeg().toBuffer() });

  expect(page.exif).toBeUndefined();
});

test('a photo taken sideways is kept upright', async () => {
  const { parent } = await createFamily();
  const sideways = paperWith([]).withMetadata({ orientation: 6 });

  const page = await firstPageOf(parent, { content: await sideways.jpeg().toBuffer() });

  expect(page).toMatchObject({ width: 700, height: 1000 });
});

test('a file is judged by its bytes, whatever type it claims', async () => {
  const { parent } = await createFamily();

  const response = await postFiles(parent, [{ ...photo, mimeType: 'application/pdf' }]);

  expect(response.body.kind).toBe('photo');
});

test('a page of a PDF is served as a picture', async () => {
  const { parent } = await createFamily();

  const page = await firstPageOf(parent, await pdfOf(TRIP_LETTER));

  expect(page).toMatchObject({ format: 'jpeg', width: 2000, height: 1400 });
});

test.each(['M4A ', 'mp42'])('a recording marked "%s" can be played back', async (brand) => {
  const { parent } = await createFamily();
  const { body: item } = await postFiles(parent, [recording(brand)]);

  const response = await parent.request('GET', `/inbox/${item.id}/original`);

  expect(response).toMatchObject({
    headers: { 'content-type': 'audio/mp4' },
    body: recording(brand).content,
  });
});

test('a large file comes back byte for byte', async () => {
  const { parent } = await createFamily();
  const content = Buffer.concat([recording().content, randomBytes(1_000_000)]);
  const { body: item } = await postFiles(parent, [{ content }]);

  expect(content.equals(await parent.get(`/inbox/${item.id}/original`))).toBe(true);
});

test('a file is sealed in the database', async () => {
  const { parent } = await createFamily();
  const { body: item } = await postFiles(parent, [recording()]);

  const rows = await context.db.select().from(files);

  expect(rows.find((row) => row.inboxItemId === item.id).sealed.includes('ftyp')).toBe(false);
});

test('an upload that is replayed keeps its pages once', async () => {
  const { parent } = await createFamily();
  const id = randomUUID();
  await postFiles(parent, [photo], id);

  await postFiles(parent, [photo], id);

  expect((await parent.get(`/inbox/${id}`)).content.pageCount).toBe(1);
});

const BAD_UPLOADS = {
  fileTooLarge: async () => [{ content: Buffer.alloc(20 * 1024 * 1024 + 1) }],
  tooManyPages: async () => [await pdfOf(...Array(31).fill('A page'))],
  tooManyPhotos: async () => Array(12).fill(photo),
  pictureTooLarge: async () => [{ content: await blankPicture(7100, 7100).jpeg().toBuffer() }],
  lockedPdf: async () => [await lockedPdf()],
  brokenPdf: async () => [{ content: '%PDF-1.7\nand nothing more' }],
  brokenPicture: async () => [{ content: photo.content.subarray(0, 2000) }],
  unknownFileType: async () => [{ content: '<svg xmlns="http://www.w3.org/2000/svg"/>' }],
  textTooLong: async () => [{ content: 'a'.repeat(100_001), mimeType: 'text/plain' }],
  emptyLetter: async () => [{ content: ' \n', mimeType: 'text/plain' }],
  invalidInput: async () => [photo, recording()],
};

test.each(Object.entries(BAD_UPLOADS))('a bad upload is refused as %s', async (code, make) => {
  const { parent } = await createFamily();

  const response = await postFiles(parent, await make());

  expect(response.body.code).toBe(code);
});

test('an upload that breaks off halfway is refused', async () => {
  const { parent } = await createFamily();
  const { body, headers } = multipart([recording()]);
  const url = `/inbox/files?id=${randomUUID()}`;

  const response = await parent.request('POST', url, body.subarray(0, -50), headers);

  expect(response.body.code).toBe('invalidInput');
});
