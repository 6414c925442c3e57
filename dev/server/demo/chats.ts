import type { Demo } from './demo';

export const seedChats: (demo: Demo) => Promise<void> = async () => {};
