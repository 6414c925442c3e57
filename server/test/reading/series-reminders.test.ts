import { expect, test } from 'vitest';

import { addEvent, SWIMMING } from '../calendar/steps';
import { approveCard, sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';

const REMINDER = 'A reminder that swimming is every Tuesday at 5pm until 2 February.';
const SERIES = [
  ['whose next lesson is off', { ...SWIMMING, skippedDates: ['2027-01-12'] }],
  ['that has not begun', { ...SWIMMING, date: '2027-01-26' }],
];

async function remindOf(series) {
  const { parent } = await createFamily();
  await addEvent(parent, series);
  const { content } = await sendLetter(controls, parent, REMINDER);
  return { parent, card: content.proposals[0] };
}

test.each(SERIES)('a reminder of a series %s is recognised', async (_, series) => {
  const { card } = await remindOf(series);

  expect(card.remarks.flags).toMatchObject([{ kind: 'alreadyInCalendar' }]);
});

test.each(SERIES)('approving a reminder of a series %s is refused', async (_, series) => {
  const { parent, card } = await remindOf(series);

  await expect(approveCard(parent, card)).rejects.toThrow('alreadyAdded');
});

test('a series whose coming lessons are all off can be announced again', async () => {
  const skippedDates = ['2027-01-12', '2027-01-19', '2027-01-26', '2027-02-02'];

  const { card } = await remindOf({ ...SWIMMING, skippedDates });

  expect(card.remarks.flags).toEqual([]);
});
