import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';

import { addContact, addNote, RUBY } from '../family/steps';
import { pdfOf, photoOf, recording } from '../inbox/samples';
import { postFiles, postLetter } from '../inbox/steps';
import { planTrip } from '../trips/steps';
import { fileDocument } from '../vault/steps';
import { createParent } from './support/family';
import { LETTER, replyWith, TRIP_FINDING, whenRead } from './support/letters';
import { useServers } from './support/servers';

const { first, second, database, model } = await useServers();

const MB = 2 ** 20;
/** For the whole process. Node itself ends one whose heap alone passes 256 MB. */
const MEMORY_CAP_MB = 1_024;

afterEach(async () => {
  for (const server of [first, second]) {
    expect(await server.stranger.get('/health')).toEqual({ ok: true });
    expect(await server.peakMemoryMb()).toBeLessThan(MEMORY_CAP_MB);
  }
});

function recordingOf(bytes) {
  return { content: Buffer.concat([recording().content, Buffer.from(randomUUID())], bytes) };
}

async function blankPicture(width, height) {
  const blank = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return { content: await blank.png().toBuffer() };
}

/** Repeats a call until it is refused. */
async function exhaust(call) {
  for (let accepted = 0; ; accepted += 1) {
    try {
      await call();
    } catch (error) {
      return { accepted, code: error.message.split(' ').at(-1) };
    }
  }
}

test.each([
  ['a file one byte over 20 MB', 'fileTooLarge', () => [recordingOf(20 * MB + 1)]],
  ['a file of 200 MB', 'fileTooLarge', () => [recordingOf(200 * MB)]],
  ['a PDF of 31 pages', 'tooManyPages', async () => [await pdfOf(...Array(31).fill(LETTER))]],
  ['a PDF of 2,000 pages', 'tooManyPages', async () => [await pdfOf(...Array(2_000).fill(''))]],
  ['a picture of 51 megapixels', 'pictureTooLarge', async () => [await blankPicture(8_500, 6_000)]],
  ['a letter of 11 photos', 'tooManyPhotos', async () => Array(11).fill(await photoOf())],
  ['a letter of 50 photos', 'tooManyPhotos', async () => Array(50).fill(await photoOf())],
])('%s is refused as %s', async (_, code, makeFiles) => {
  const response = await postFiles(await createParent(first), await makeFiles());

  expect(response).toMatchObject({ status: 413, body: { code } });
});

test.each([
  [100_001, 'textTooLong'],
  [10_000_000, 'requestTooLarge'],
])('a letter of %i characters is refused as %s', async (length, code) => {
  const parent = await createParent(first);

  await expect(postLetter(parent, 'я'.repeat(length))).rejects.toThrow(`413 ${code}`);
});

test('a message of 4,001 characters is refused', async () => {
  const parent = await createParent(first);

  const sending = parent.put(`/messages/${randomUUID()}`, { text: 'я'.repeat(4_001) });

  await expect(sending).rejects.toThrow('413 messageTooLong');
});

test('a letter with 101 cards fails by name', async () => {
  const parent = await createParent(first);
  model.willReply(replyWith(Array(101).fill(TRIP_FINDING)));

  const item = await whenRead(parent, await postLetter(parent, LETTER));

  expect(item.error).toBe('tooManyCards');
});

test.each([
  ['tooManyMembers', 29, (parent) => parent.put(`/children/${randomUUID()}`, RUBY)],
  ['tooManyContacts', 200, (parent) => addContact(parent)],
  ['tooManyNotes', 500, (parent) => addNote(parent, { id: null })],
  ['tooManyDocuments', 500, (parent) => fileDocument(parent, parent)],
  ['tooManyTrips', 500, (parent) => planTrip(parent, [parent])],
])('a new household is told %s after adding %i', async (code, accepted, add) => {
  const parent = await createParent(first);

  expect(await exhaust(() => add(parent))).toEqual({ accepted, code });
});

test('a checklist stops at 300 items', async () => {
  const parent = await createParent(first);
  const path = `/trips/${await planTrip(parent, [parent])}/items`;

  const { code } = await exhaust(() =>
    parent.post(path, { id: randomUUID(), memberId: parent.id, text: 'Sun hat' }),
  );

  expect(code).toBe('tooManyChecklistItems');
});

test('an address is refused after 1,200 requests in a minute', async () => {
  const ask = () =>
    first.stranger.request('GET', '/health', undefined, { 'x-forwarded-for': '198.51.100.1' });
  for (let count = 0; count < 1_200; count += 1) await ask();

  expect(await ask()).toMatchObject({ status: 429, body: { code: 'tooManyRequests' } });
});

test('wrong codes are counted across both servers', async () => {
  const typed = { code: 'WRONG-CODE', deviceName: 'Phone' };
  const tryOn = ({ stranger }) =>
    stranger.request('POST', '/sign-in/recovery', typed, { 'x-forwarded-for': '198.51.100.2' });
  for (let count = 0; count < 5; count += 1) await Promise.all([tryOn(first), tryOn(second)]);

  expect(await tryOn(first)).toMatchObject({ status: 429, body: { code: 'tooManyTries' } });
});

// The count starts afresh on the hour, which may strike between the two letters.
test("a letter past the hour's use of the model fails by name", { retry: 1 }, async () => {
  const parent = await createParent(first);
  await whenRead(parent, await postLetter(parent, LETTER));
  await database.query('update model_calls set count = 300 where id = $1', parent.id);

  const item = await whenRead(parent, await postLetter(parent, 'One letter too many'));

  expect(item.error).toBe('assistantRateReached');
});

async function sendTwelveAtOnce(file) {
  await first.kill();
  await first.start();
  const parent = await createParent(first);
  const responses = await Promise.all(Array.from({ length: 12 }, () => postFiles(parent, [file])));
  return { parent, statuses: new Set(responses.map(({ status }) => status)) };
}

test('twelve pictures of 50 megapixels sent at once fit in memory', async () => {
  const { statuses } = await sendTwelveAtOnce(await blankPicture(10_000, 5_000));

  expect(statuses).toEqual(new Set([200]));
});

test('of twelve 20 MB files sent at once, those with no room are told to wait', async () => {
  const { statuses } = await sendTwelveAtOnce(recordingOf(20 * MB));

  expect(statuses).toEqual(new Set([200, 429]));
});

test('there is room for a file again after a crowd of them', async () => {
  const { parent } = await sendTwelveAtOnce(recordingOf(20 * MB));

  expect((await postFiles(parent, [recordingOf(20 * MB)])).status).toBe(200);
});
