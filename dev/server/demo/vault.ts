import type { Demo } from './demo';

export const seedVault: (demo: Demo) => Promise<void> = async () => {};
