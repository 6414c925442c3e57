import { makeChildCode, makeInvite, onSecondPhone } from '../../accounts/steps';
import { addEvent } from '../../calendar/steps';
import { server } from '../../support/server';

const deviceName = 'Phone';
export const PROFILE = { displayName: 'Nora', colour: '#a1887f' };
export const NEW_HOUSEHOLD = {
  name: 'The Parkers',
  language: 'en',
  timeZone: 'Europe/London',
  displayName: 'Sam',
  deviceName,
};

/** A handshake that fails gives only its status, so a plain request asks for the reason. */
async function shakeHands(client) {
  const headers = { 'sec-websocket-protocol': `pencilled, ${client.credentials?.token}` };
  try {
    (
      await server.injectWS('/socket', { headers, socket: { remoteAddress: '127.0.0.1' } })
    ).terminate();
    return { status: 200, body: {} };
  } catch {
    return client.request('GET', '/socket');
  }
}

export const ACCOUNT_REQUESTS = {
  'POST /households': () => ({ body: NEW_HOUSEHOLD }),
  'POST /sign-in/invitation': async ({ parent }) => ({ body: { code: await makeInvite(parent) } }),
  'POST /sign-in/invite': async ({ parent }) => ({
    body: { ...PROFILE, deviceName, code: await makeInvite(parent) },
  }),
  'POST /sign-in/child': async ({ parent, child }) => ({
    body: { deviceName, code: await makeChildCode(parent, child) },
  }),
  'POST /sign-in/recovery': ({ insider }) => ({ body: { deviceName, code: insider.recoveryCode } }),

  'GET /socket': () => ({ send: shakeHands }),
  'GET /snapshot': ({ parent }) => addEvent(parent),
  'POST /unlock': ({ insider }) => ({ body: { vaultKey: insider.credentials.vaultKey } }),
  'POST /recovery-code/saved': ({ insider }) => ({ body: { recoveryCode: insider.recoveryCode } }),
  'DELETE /devices/:id': async ({ insider }) => ({
    id: (await onSecondPhone(insider)).credentials.deviceId,
  }),
  'PUT /profile': () => ({ body: PROFILE }),
  'PUT /consent': () => ({ body: { agreed: false } }),
  'GET /notices': ({ parent }) => addEvent(parent, { date: '2027-01-08' }),
  'PUT /push-token': ({ insider }) => ({ body: { token: insider.credentials.deviceId } }),
  'PUT /briefs': () => ({ body: { wantsMorningBrief: false } }),
};
