import { expect, test } from 'vitest';

import { readLetterLine } from '../../scripts/letter-lines';
import { createOfflineLetterModel } from '../../server/offline-reader/letters/offline-letter-model';

const LINE = {
  id: 'one',
  text: 'Grade 2 swimming is every Tuesday at 5pm, starting 2/9.',
  language: 'en',
  receivedAt: '2027-01-07T10:00',
  timeZone: 'America/Chicago',
  children: [{ name: 'Nina', otherNames: [], schoolClass: '2nd grade' }],
  calendar: [{ id: 'quiz', title: 'Quiz', date: '2027-01-08', startTime: null }],
};

function read(line) {
  return readLetterLine(line, createOfflineLetterModel());
}

test('a line gives its cards with the dates that the finder saw', async () => {
  const { result } = await read(JSON.stringify(LINE));

  expect(result).toMatchObject({
    id: 'one',
    cards: [
      {
        action: 'add',
        date: '2027-02-09',
        children: ['Nina'],
        weekly: { days: ['TU'], until: null },
      },
    ],
    dates: [{ date: '2027-02-09', time: '17:00' }],
  });
});

test("a cancellation names the line's own event", async () => {
  const { result } = await read(JSON.stringify({ ...LINE, text: "Tomorrow's quiz is off" }));

  expect(result.cards).toMatchObject([{ action: 'cancel', eventId: 'quiz', date: '2027-01-08' }]);
});

test('a line that is not JSON says so', async () => {
  expect(await read('Trip on 14 May')).toEqual({ kind: 'failed', problem: 'it is not JSON' });
});

test('a line with a bad field names the field', async () => {
  const { problem } = await read(JSON.stringify({ ...LINE, timeZone: 'Mars' }));

  expect(problem).toMatch(/^timeZone: /);
});
