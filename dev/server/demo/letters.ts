import type { Demo } from './demo';

export const seedLetters: (demo: Demo) => Promise<void> = async () => {};
