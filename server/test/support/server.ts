/** Importing this gives a test file its own server and database, reset before each test. */
import { afterAll, beforeEach, inject } from 'vitest';

import { startTestServer } from '../../../dev/server/testing/test-server';
import { toClient, toFamily, toPerson } from '../../../dev/test/support/people';
import { injectInto } from './inject';

const testServer = await startTestServer(inject('template'));
export const { server, controls, dependencies: context } = testServer;

beforeEach(() => controls.reset());
afterAll(() => testServer.close());

const send = injectInto(server);

/** Someone with no session. */
export const stranger = toClient(send);

export function personWith(credentials) {
  return toPerson(send, { credentials });
}

export async function createFamily(options = {}) {
  return toFamily(send, await controls.createFamily(options));
}
