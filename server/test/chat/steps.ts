/** These take the server's controls, so the app's tests can use them too. */
import { randomUUID } from 'node:crypto';

export const GOGGLES = { text: 'Take goggles', date: '2027-01-07', time: '16:15', done: false };
export const SECRET = 'Remind me to feed the zebra tomorrow at 8';

export async function addPrivateReminder(person, known = {}) {
  const id = randomUUID();
  await person.unlocked.put(`/private/reminders/${id}`, { ...GOGGLES, ...known });
  return id;
}

export async function addSharedReminder(parent, known = {}) {
  const id = randomUUID();
  await parent.put(`/reminders/${id}`, { ...GOGGLES, ...known });
  return id;
}

function chatAt(controls, client, path) {
  const list = async () => (await client.get(path)).messages;

  async function send(text, id = randomUUID()) {
    await client.put(`${path}/${id}`, { text });
    return id;
  }

  /** Sends a message and returns it once the assistant is done with it. */
  async function ask(text) {
    const id = await send(text);
    for (;;) {
      await controls.runQueuedJobs();
      const message = (await list()).find((each) => each.id === id);
      if (message.status !== 'waiting') return message;
    }
  }

  return { list, send, ask };
}

export function familyChat(controls, person) {
  return chatAt(controls, person, '/messages');
}

export function privateChat(controls, person) {
  return chatAt(controls, person.unlocked, '/private/messages');
}

export async function makePrivateCard(controls, person) {
  const { cards } = await privateChat(controls, person).ask(SECRET);
  return cards[0];
}

export function approvePrivately(person, card) {
  return person.unlocked.request('POST', `/proposals/${card.id}/approval`, card.change);
}

export function scriptReply(controls, reply) {
  const blank = { text: '', refs: [], freeDays: null, findings: [], reminders: [], notes: [] };
  return controls.scriptModel('replyInChat', { answer: { ...blank, ...reply } });
}
