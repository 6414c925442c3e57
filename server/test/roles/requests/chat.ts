import { randomUUID } from 'node:crypto';

import {
  addPrivateReminder,
  familyChat,
  GOGGLES,
  makePrivateCard,
  privateChat,
} from '../../chat/steps';
import { controls } from '../../support/server';
import { oncePerFamily } from './once';

const newMessage = () => ({ id: randomUUID(), body: { text: 'Hello' } });
const nannysMessage = async ({ nanny }) => ({
  id: await familyChat(controls, nanny).send('Hello'),
});
const childsMessage = async ({ child }) => ({
  id: await privateChat(controls, child).send('Hello'),
});
const ownReminder = async ({ insider }) => ({ id: await addPrivateReminder(insider) });
const childsCard = ({ child }) => makePrivateCard(controls, child);

export const CHAT_REQUESTS = {
  'GET /messages': oncePerFamily(nannysMessage),
  'PUT /messages/:id': newMessage,
  "POST /messages/:id/retry (nanny's)": oncePerFamily(nannysMessage),
  'GET /private/messages': oncePerFamily(childsMessage),
  'DELETE /private/messages': oncePerFamily(childsMessage),
  'PUT /private/messages/:id': newMessage,
  "POST /private/messages/:id/retry (child's)": oncePerFamily(childsMessage),
  'GET /proposals/:id (private)': oncePerFamily(childsCard),
  'POST /proposals/:id/approval (private)': oncePerFamily(async (people) => {
    const { id, change } = await childsCard(people);
    return { id, body: change };
  }),
  'POST /proposals/:id/rejection (private)': oncePerFamily(childsCard),
  'GET /private/reminders': ownReminder,
  'PUT /private/reminders/:id': async (people) => ({
    ...(await ownReminder(people)),
    body: GOGGLES,
  }),
  'DELETE /private/reminders/:id': ownReminder,
  'GET /members/:id/reminders': oncePerFamily(async ({ child }) => {
    await addPrivateReminder(child);
    return { id: child.id };
  }),
};
