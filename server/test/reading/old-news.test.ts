import { expect, test } from 'vitest';

import { sendLetter } from '../inbox/steps';
import { approve } from '../proposals/steps';
import { controls, createFamily } from '../support/server';

const FIRST = 'The Year 3 assembly is on Friday 12 March at 9am.';
const COPY = 'Year 3 assembly: 12 March, 9:00';
const MOVED = 'The Year 3 assembly has moved to 19 March.';
const CANCELLED = 'The Year 3 assembly is cancelled.';
const NEWS = [
  [MOVED, 'wasMoved'],
  [CANCELLED, 'wasCancelled'],
];

async function cardFrom(person, text) {
  const { content } = await sendLetter(controls, person, text);
  return content.proposals[0];
}

async function approveLetters(parent, ...texts) {
  for (const text of texts) await approve(parent, await cardFrom(parent, text));
}

test.each(NEWS)('the old date is flagged when it is sent after "%s"', async (news, doubt) => {
  const { parent, nanny } = await createFamily();
  await approveLetters(parent, FIRST, news);

  expect((await cardFrom(nanny, COPY)).remarks.flags).toMatchObject([{ doubt }]);
});

test.each(NEWS)('a second card that waits through "%s" is flagged', async (news, doubt) => {
  const { parent, otherParent } = await createFamily();
  await approveLetters(parent, FIRST);
  await cardFrom(otherParent, COPY);

  await approveLetters(parent, news);

  const [card] = (await parent.snapshot()).proposals;
  expect(card.remarks.flags).toMatchObject([{ doubt }, { kind: 'alreadyInCalendar' }]);
});

test('an old move is flagged when it is sent after a second one', async () => {
  const { parent } = await createFamily();
  await approveLetters(parent, FIRST, MOVED, 'The Year 3 assembly has moved to 26 March.');

  const card = await cardFrom(parent, `Fwd: ${MOVED}`);

  expect(card).toMatchObject({
    change: { kind: 'moveEvent' },
    remarks: { flags: [{ doubt: 'wasMoved' }] },
  });
});

test('another event on the day that was freed is not flagged', async () => {
  const { parent } = await createFamily();
  await approveLetters(parent, FIRST, MOVED);

  const card = await cardFrom(parent, 'The Year 3 museum trip is on 12 March at 9am.');

  expect(card.remarks.flags).toEqual([]);
});

test("another household's cancellation flags nothing", async () => {
  const { parent } = await createFamily();
  await approveLetters((await createFamily()).parent, FIRST, CANCELLED);

  expect((await cardFrom(parent, FIRST)).remarks.flags).toEqual([]);
});
