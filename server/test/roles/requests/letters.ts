import { randomUUID } from 'node:crypto';

import { someEvent } from '../../calendar/steps';
import { ALLERGY } from '../../family/steps';
import { photoOf, recording } from '../../inbox/samples';
import { multipart, postFiles, postLetter, sendLetter, TRIP_LETTER } from '../../inbox/steps';
import { propose } from '../../proposals/steps';
import { controls } from '../../support/server';
import { oncePerFamily } from './once';

const NEW_EVENT = { kind: 'addEvent', event: someEvent() };

async function upload(sender, file) {
  return { id: (await postFiles(sender, [file])).body.id };
}

const nannysCard = ({ nanny }) => propose(nanny, NEW_EVENT);

async function aMention({ parent }) {
  controls.scriptModel('findInLetter', { answer: { title: 'Trip', kind: 'letter', findings: [] } });
  const { id, content } = await sendLetter(controls, parent);
  return { body: { ...content.mentions[0], itemId: id } };
}

/** An item that is not the caller's own was sent by the sibling, who is in no column. */
export const LETTER_REQUESTS = {
  'GET /inbox': ({ sibling }) => postLetter(sibling),
  'POST /inbox': () => ({ body: { id: randomUUID(), text: TRIP_LETTER } }),
  'POST /inbox/files': () => ({ query: `?id=${randomUUID()}`, ...multipart([recording()]) }),
  'GET /inbox/:id': ({ sibling }) => postLetter(sibling),
  'GET /inbox/:id (own)': ({ insider }) => postLetter(insider),
  'POST /inbox/:id/reading': ({ sibling }) => postLetter(sibling),
  'DELETE /inbox/:id': ({ sibling }) => postLetter(sibling),
  'GET /inbox/:id/pages/:page': oncePerFamily(async ({ sibling }) =>
    upload(sibling, await photoOf()),
  ),
  'GET /inbox/:id/original': ({ sibling }) => upload(sibling, recording()),
  'GET /inbox/:id/original (own)': ({ insider }) => upload(insider, recording()),

  'PUT /proposals/:id': () => ({ id: randomUUID(), body: NEW_EVENT }),
  'PUT /proposals/:id (note)': ({ child }) => ({
    id: randomUUID(),
    body: { kind: 'addNote', note: { ...ALLERGY, childId: child.id } },
  }),
  'POST /proposals/from-mention': oncePerFamily(aMention),
  'GET /proposals/decided': oncePerFamily(async (people) =>
    people.parent.post(`/proposals/${(await nannysCard(people)).id}/rejection`),
  ),
  "GET /proposals/:id (nanny's)": nannysCard,
  "POST /proposals/:id/approval (nanny's)": async ({ nanny, caller, parent }) => {
    // Each parent approves another day's event, or the second would be refused as a double.
    const date = caller === parent ? '2027-02-01' : '2027-02-02';
    const body = { ...NEW_EVENT, event: { ...NEW_EVENT.event, date } };
    return { ...(await propose(nanny, body)), body };
  },
  "POST /proposals/:id/rejection (nanny's)": nannysCard,
};
