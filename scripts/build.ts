/** Builds what is shipped: the server's bundle, and the Hermes bundles for iOS and Android. */
import { exportPhoneBundle } from './phone-bundle';
import { bundleServer, SERVER_BUNDLE_FOLDER } from './server-bundle';
import { devSourcesAmong } from './sources';

function check(name: string, sources: string[]): void {
  const devSources = devSourcesAmong(sources);
  if (devSources.length > 0) throw new Error(`${name} holds ${devSources.join(', ')}`);
  console.log(`Built ${name} from ${sources.length} sources, none of them in dev/`);
}

check(SERVER_BUNDLE_FOLDER, await bundleServer());
for (const platform of ['ios', 'android'] as const) {
  const { folder, sources } = await exportPhoneBundle(platform);
  check(folder, sources);
}
