import { fileDocument } from '../vault/steps';

export const BRIEF_TIME = '2027-01-08T07:30:00Z';
export const REVIEW_TIME = '2027-01-10T19:00:00Z';

/** Moves the server's clock and runs a job, as its schedule would. */
export async function runJobAt(controls, instant, job = 'send-briefs') {
  await controls.setClock(instant);
  await controls.runJob(job);
}

/** A key starts with its kind, such as `brief` or `expiry`. */
export function ofKind(kind, notices) {
  return notices.filter(({ key }) => key.startsWith(`${kind}:`));
}

export function savePassport(parent, owner, expiresOn, id = undefined) {
  return fileDocument(parent, owner, { id, expiresOn });
}

export function endSubscription(person) {
  return person.put('/dev/subscription', { status: 'expired' });
}
