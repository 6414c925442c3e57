import { afterEach, beforeEach, expect, test } from 'vitest';

import { completionOf, startLoopbackModel } from '../../../dev/server/testing/loopback-model';
import { createHostedModel } from '../../src/model/hosted-model';
import { modelSettingsSchema } from '../../src/model/settings';
import { findingWith } from '../../src/reading/letter-model';
import { readLetter } from '../../src/reading/read-letter';
import { letterOf, SPORTS_DAY } from './steps';

const TEXT = 'Экскурсия 14 мая';
const TRIP = findingWith({ quote: TEXT, title: 'School trip', date: '2027-05-14' });

let api;

function willFind(findings) {
  api.willReply(completionOf(JSON.stringify({ title: 'A trip', kind: 'letter', findings })));
}

beforeEach(async () => {
  api = await startLoopbackModel();
  willFind([TRIP]);
});

afterEach(() => api.close());

async function read() {
  const settings = modelSettingsSchema.parse({ AI_BASE_URL: api.baseUrl, AI_MODEL: 'reader' });
  const reading = await readLetter(letterOf(TEXT, { events: [SPORTS_DAY] }), (input) =>
    createHostedModel(settings).findInLetter(input, new AbortController().signal),
  );
  const [instructions, data] = JSON.parse(api.requests[0].body).messages;
  return { reading, instructions: instructions.content, data: JSON.parse(data.content) };
}

test("a hosted model's translated title stands over the letter's own phrase", async () => {
  const { reading } = await read();

  expect(reading.cards).toMatchObject([
    { sourcePhrase: TEXT, change: { event: { title: 'School trip' } } },
  ]);
});

test("a hosted model's malformed finding does not cost its other cards", async () => {
  willFind([{ ...TRIP, title: 'Concert', date: '14.05.2027' }, TRIP]);

  const { reading } = await read();

  expect(reading.cards).toMatchObject([{ change: { event: { title: 'School trip' } } }]);
});

test('a hosted model is told the form of a date', async () => {
  await read();

  const { schema } = JSON.parse(api.requests[0].body).response_format.json_schema;
  expect(schema.properties.findings.items.properties.date).toMatchObject({ format: 'date' });
});

test("a letter's words stay out of the instructions", async () => {
  expect((await read()).instructions).not.toContain(TEXT);
});

test('a model sees no more of the family than it needs', async () => {
  expect((await read()).data).toEqual({
    text: TEXT,
    today: '2027-01-07',
    isMonthFirst: false,
    language: 'en',
    children: [
      { displayName: 'Masha', otherNames: ['Маша'], classes: ['Year 3'] },
      { displayName: 'Leo', otherNames: ['Лев'], classes: ['Year 6'] },
    ],
    events: [
      {
        id: 'Sports day',
        title: 'Sports day',
        date: '2027-06-23',
        endDate: null,
        startTime: '09:30',
        rrule: null,
      },
    ],
  });
});
