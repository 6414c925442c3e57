import { randomUUID } from 'node:crypto';

import { pdfOf, photoOf } from '../../inbox/samples';
import { multipart } from '../../inbox/steps';
import { oncePerFamily } from './once';

function passportOf({ id }) {
  return {
    memberId: id,
    type: 'passport',
    title: '',
    number: '1',
    country: '',
    expiresOn: '2030-01-01',
  };
}

function scanOf(file, fields) {
  const { body, headers } = multipart([file]);
  const boundary = headers['content-type'].split('=')[1];
  const details = `--${boundary}\r\ncontent-disposition: form-data; name="details"\r\n\r\n${JSON.stringify(fields)}\r\n`;
  return { headers, body: Buffer.concat([Buffer.from(details), body]) };
}

export async function fileDocument(parent, owner, file) {
  const id = randomUUID();
  const { body, headers } = scanOf(file, passportOf(owner));
  await parent.unlocked.request('PUT', `/documents/${id}/scan`, body, headers);
  return id;
}

const PHOTO = await photoOf();
const PDF = await pdfOf('Travel insurance policy. This cover is valid until 1 March 2030.');

function withDocument(file, describe = () => ({})) {
  return oncePerFamily(async ({ parent, child, ...people }) => ({
    id: await fileDocument(parent, child, file),
    ...describe(people),
  }));
}

const aDocument = withDocument(PHOTO);

function tripOf({ id }) {
  return {
    destination: 'Spain',
    startDate: '2027-04-01',
    endDate: '2027-04-08',
    travellerIds: [id],
  };
}

async function aTrip({ parent, child }) {
  const id = randomUUID();
  await parent.put(`/trips/${id}`, tripOf(child));
  return { id };
}

async function aChecklistItem(people) {
  const { items } = await people.parent.get(`/trips/${(await aTrip(people)).id}`);
  return { id: items[0].id };
}

/** A body names the caller, so that an outsider is refused for the record and not for the body. */
export const VAULT_REQUESTS = {
  'GET /documents': aDocument,
  'GET /documents/:id/pages/:page': aDocument,
  'GET /documents/:id/original': withDocument(PDF),
  'POST /documents/reading': () => multipart([PDF]),
  'PUT /documents/:id': async (people) => ({
    ...(await aDocument(people)),
    body: passportOf(people.caller),
  }),
  'PUT /documents/:id/scan': async (people) => ({
    ...(await aDocument(people)),
    ...scanOf(PHOTO, passportOf(people.caller)),
  }),
  'DELETE /documents/:id': async ({ parent, child }) => ({
    id: await fileDocument(parent, child, PHOTO),
  }),
  'GET /trips': oncePerFamily(aTrip),
  'GET /trips/:id': oncePerFamily(aTrip),
  'PUT /trips/:id': async (people) => ({ ...(await aTrip(people)), body: tripOf(people.caller) }),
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
