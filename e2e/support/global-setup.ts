import { serveWebBuild } from '../../dev/scripts/web-build';
import { startHost } from '../../dev/test/support/host-client';

export default async function setup() {
  const [app, stopHost] = await Promise.all([serveWebBuild(), startHost()]);
  process.env.APP_URL = app.url;
  return () => Promise.all([app.close(), stopHost()]);
}
