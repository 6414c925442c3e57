import { randomUUID } from 'node:crypto';

import { pdfOf, photoOf } from '../../inbox/samples';
import { planTrip } from '../../trips/steps';
import { fileDocument, passportOf, scanOf } from '../../vault/steps';
import { oncePerFamily } from './once';

const PHOTO = await photoOf();
const PDF = await pdfOf('Travel insurance policy. This cover is valid until 1 March 2030.');
const SPAIN = { destination: 'Spain', startDate: '2027-04-01', endDate: '2027-04-08' };

function documentWith(file) {
  return async ({ parent, child }) => ({
    id: await fileDocument(parent, child, { files: [file] }),
  });
}

const aDocument = oncePerFamily(documentWith(PHOTO));
const aTrip = async ({ parent, child }) => ({ id: await planTrip(parent, [child]) });

async function aChecklistItem(people) {
  const { items } = await people.parent.get(`/trips/${(await aTrip(people)).id}`);
  return { id: items[0].id };
}

/** A body names the caller, so that an outsider is refused for the record and not for the body. */
export const VAULT_REQUESTS = {
  'GET /documents': aDocument,
  'GET /documents/:id/pages/:page': aDocument,
  'GET /documents/:id/original': oncePerFamily(documentWith(PDF)),
  'POST /documents/reading': () => ({ body: scanOf([PDF]) }),
  'PUT /documents/:id': async (people) => ({
    ...(await aDocument(people)),
    body: passportOf(people.caller),
  }),
  'PUT /documents/:id/scan': async (people) => ({
    ...(await aDocument(people)),
    body: scanOf([PHOTO], passportOf(people.caller)),
  }),
  'DELETE /documents/:id': documentWith(PHOTO),
  'GET /trips': oncePerFamily(aTrip),
  'GET /trips/:id': oncePerFamily(aTrip),
  'PUT /trips/:id': async (people) => ({
    ...(await aTrip(people)),
    body: { ...SPAIN, travellerIds: [people.caller.id] },
  }),
  'DELETE /trips/:id': aTrip,
  'POST /trips/:id/items': async (people) => ({
    ...(await aTrip(people)),
    body: { id: randomUUID(), memberId: people.child.id, text: 'Sun hat' },
  }),
  'PUT /checklist-items/:id': async (people) => ({
    ...(await aChecklistItem(people)),
    body: { done: true },
  }),
  'DELETE /checklist-items/:id': aChecklistItem,
};
