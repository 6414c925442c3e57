import { bundleServer } from '../../../../scripts/server-bundle';

export default async function setup() {
  await bundleServer();
}
