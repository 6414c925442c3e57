import { expect, test } from 'vitest';

import { finishReading, sendLetter } from '../inbox/steps';
import { approve, eventsOf, proposeEvent } from '../proposals/steps';
import { controls, createFamily } from '../support/server';

const ASSEMBLY = 'The Year 3 assembly is on Friday 12 March at 9am.';

test.each([
  ['The Year 3 assembly has moved from 12 March to 19 March.', ['2027-03-19']],
  ['The assembly is cancelled.', []],
])('"%s" reaches an event whose card still waits', async (news, dates) => {
  const { parent, otherParent } = await createFamily();
  await sendLetter(controls, parent, ASSEMBLY);
  await sendLetter(controls, otherParent, news);

  for (const card of (await parent.snapshot()).proposals) await approve(parent, card);

  expect((await eventsOf(parent)).map(({ date }) => date)).toEqual(dates);
});

test("the model is not shown a nanny's waiting card", async () => {
  const { parent, nanny } = await createFamily();
  await proposeEvent(nanny, { title: 'Playdate' });

  await sendLetter(controls, parent, ASSEMBLY);

  expect(JSON.stringify(controls.modelCalls())).not.toContain('Playdate');
});

test("a nanny's letter that a parent has read shows her nothing of the parent's waiting card", async () => {
  const { parent, nanny } = await createFamily();
  await sendLetter(controls, parent, ASSEMBLY);
  await nanny.put('/consent', { agreed: false });
  const { id } = await sendLetter(controls, nanny, 'The assembly has moved to 19 March.');

  await parent.post(`/inbox/${id}/reading`);
  await finishReading(controls, parent, id);

  expect((await nanny.snapshot()).proposals).toMatchObject([{ change: { kind: 'addEvent' } }]);
});
