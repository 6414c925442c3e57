import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import { paperWith, pdfOf, photoOf, recording } from './samples';
import { sendFiles, TRIP_LETTER } from './steps';

test('a photo of a letter becomes a card with its phrase', async () => {
  const { parent } = await createFamily();

  const item = await sendFiles(controls, parent, [await photoOf('Dear parents,', TRIP_LETTER)]);

  expect(item.content.proposals).toMatchObject([{ sourcePhrase: 'Trip on 14 May, 9:00, museum' }]);
});

test('several photos are the pages of one letter', async () => {
  const { parent } = await createFamily();

  const item = await sendFiles(controls, parent, [
    await photoOf('This is the first page'),
    await photoOf('This is the second page'),
  ]);

  expect(item.content).toMatchObject({
    pageCount: 2,
    text: 'This is the first page\n\nThis is the second page',
  });
});

test("a PDF's own text needs no transcribing", async () => {
  const { parent } = await createFamily();

  await sendFiles(controls, parent, [await pdfOf(TRIP_LETTER)]);

  expect(controls.modelCalls()).toMatchObject([
    { method: 'findInLetter', input: { text: 'Trip on 14 May, 9:00, museum' } },
  ]);
});

test('a scanned page of a PDF is transcribed in its place', async () => {
  const { parent } = await createFamily();
  const pdf = await pdfOf(await photoOf('Dear parents and carers'), TRIP_LETTER);

  const item = await sendFiles(controls, parent, [pdf]);

  expect(item.content.text).toBe('Dear parents and carers\n\nTrip on 14 May, 9:00, museum');
});

test('a picture on a typed page adds its words to the typed ones', async () => {
  const { parent } = await createFamily();
  const pdf = await pdfOf([await photoOf('', '', 'Disco on 21 May'), TRIP_LETTER]);

  const item = await sendFiles(controls, parent, [pdf]);

  expect(item.content.text).toBe('Trip on 14 May, 9:00, museum\n\nDisco on 21 May');
});

test('a typed line that the model misreads is not added a second time', async () => {
  const { parent } = await createFamily();
  controls.scriptModel('transcribePicture', { answer: 'Trip on 19 May, 9:00, museum' });

  const item = await sendFiles(controls, parent, [await pdfOf([await photoOf(), TRIP_LETTER])]);

  expect(item.content.text).toBe('Trip on 14 May, 9:00, museum');
});

test('a word that a PDF breaks across two lines is whole', async () => {
  const { parent } = await createFamily();

  const item = await sendFiles(controls, parent, [await pdfOf('The trip is on 14 Sep-\ntember')]);

  expect(item.content.text).toBe('The trip is on 14 September');
});

test('a shared text file is text', async () => {
  const { parent } = await createFamily();
  const file = { content: '\uFEFFЭкскурсия 14 мая\r\nв 9:00\r\n', mimeType: 'text/plain' };

  const item = await sendFiles(controls, parent, [file]);

  expect(item).toMatchObject({ kind: 'text', content: { text: 'Экскурсия 14 мая\nв 9:00' } });
});

test('a photo with no words fails as unreadable', async () => {
  const { parent } = await createFamily();

  const item = await sendFiles(controls, parent, [await photoOf()]);

  expect(item.error).toBe('unreadablePhoto');
});

test('the offline reader makes no guess at a page that is upside down', async () => {
  const { parent } = await createFamily();
  const upright = paperWith([
    'Dear parents and carers,',
    TRIP_LETTER,
    'Please bring a packed lunch',
  ]);

  const item = await sendFiles(controls, parent, [
    { content: await upright.rotate(180).jpeg().toBuffer() },
  ]);

  expect(item.error).toBe('unreadablePhoto');
});

test('one illegible page does not spoil a PDF', async () => {
  const { parent } = await createFamily();
  controls.scriptModel('transcribePicture', { failure: 'unreadablePhoto' });

  const item = await sendFiles(controls, parent, [await pdfOf(TRIP_LETTER, await photoOf())]);

  expect(item).toMatchObject({ pendingCards: 1, content: { unreadPages: [2] } });
});

test('the offline reader says that it cannot hear', async () => {
  const { parent } = await createFamily();

  const item = await sendFiles(controls, parent, [recording()]);

  expect(item.error).toBe('cannotHear');
});

test('a voice note that the model hears becomes a card', async () => {
  const { parent } = await createFamily();
  controls.scriptModel('transcribeSpeech', { answer: TRIP_LETTER });

  const item = await sendFiles(controls, parent, [recording()]);

  expect(item.content.proposals).toMatchObject([{ change: { event: { date: '2027-05-14' } } }]);
});
