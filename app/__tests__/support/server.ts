/** Importing this gives a test file its own real server, reset before each test. */
import { startHostedServer } from '../../../dev/test/support/host-client';

export const server = {} as Awaited<ReturnType<typeof startHostedServer>>;

beforeAll(async () => {
  Object.assign(server, await startHostedServer());
});
beforeEach(() => server.controls.reset());
afterAll(() => server.stop());

export function createFamily(options = {}) {
  return server.createFamily(options);
}
