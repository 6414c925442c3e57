/** Steps for server and app tests alike, so each that needs the server's `controls` takes them. */
import { randomUUID } from 'node:crypto';

export const TRIP_LETTER = 'Trip on 14 May, 9:00, museum';

/** Sends some text, and returns its item without waiting for it to be read. */
export function postLetter(person, text = TRIP_LETTER, options = {}) {
  return person.post('/inbox', { id: randomUUID(), text, ...options });
}

/** A multipart request's body and headers, for files of the form `{ content, mimeType }`. */
export function multipart(files) {
  const boundary = randomUUID();
  const parts = files.flatMap(({ content, mimeType = 'application/octet-stream' }) => [
    `--${boundary}\r\ncontent-disposition: form-data; name="file"; filename="letter"\r\n`,
    `content-type: ${mimeType}\r\n\r\n`,
    content,
    '\r\n',
  ]);
  return {
    body: Buffer.concat([...parts, `--${boundary}--\r\n`].map((part) => Buffer.from(part))),
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
  };
}

/** Uploads files as one item, and returns the response whatever its status. */
export function postFiles(person, files, id = randomUUID()) {
  const { body, headers } = multipart(files);
  return person.request('POST', `/inbox/files?id=${id}`, body, headers);
}

/** The item with its `content`, once its reading has ended. */
export async function finishReading(controls, person, id) {
  for (;;) {
    await controls.runQueuedJobs();
    // A hosted server's own worker may have taken the job first.
    const item = await person.get(`/inbox/${id}`);
    if (item.status !== 'processing') return item;
  }
}

/** Sends some text and waits for it to be read. Its cards are in `content.proposals`. */
export async function sendLetter(controls, person, text = TRIP_LETTER, options = {}) {
  const { id } = await postLetter(person, text, options);
  return finishReading(controls, person, id);
}

export async function sendFiles(controls, person, files) {
  const { status, body } = await postFiles(person, files);
  if (status !== 200) throw new Error(`The upload was refused: ${body.code}`);
  return finishReading(controls, person, body.id);
}

/** Approves an event's card for the whole family. */
export function approveCard(parent, { id, change }) {
  const event = { ...change.event, childIds: [], wholeFamily: true };
  return parent.post(`/proposals/${id}/approval`, { ...change, event });
}
