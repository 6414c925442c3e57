/** Steps for server and app tests alike. */
import { randomUUID } from 'node:crypto';

export function passportOf(owner, known = {}) {
  return {
    memberId: owner.id,
    type: 'passport',
    title: '',
    number: '533812476',
    country: 'Utopia',
    expiresOn: '2027-04-05',
    ...known,
  };
}

export function scanOf(files, fields = undefined) {
  const form = new FormData();
  if (fields) form.append('details', JSON.stringify(fields));
  for (const { content, mimeType, name } of files) {
    form.append('file', new Blob([content], { type: mimeType }), name);
  }
  return form;
}

/** Files a passport, or what `known` makes of it, and returns its id. `files` are its pages. */
export async function fileDocument(parent, owner, { id = randomUUID(), files, ...known } = {}) {
  const fields = passportOf(owner, known);
  if (files) await parent.unlocked.put(`/documents/${id}/scan`, scanOf(files, fields));
  else await parent.unlocked.put(`/documents/${id}`, fields);
  return id;
}

export function documentsOf(person) {
  return person.unlocked.get('/documents');
}

export function readFiles(parent, ...files) {
  return parent.unlocked.post('/documents/reading', scanOf(files));
}
