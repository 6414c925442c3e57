import type { Demo } from './demo';

export const seedFamilyRecords: (demo: Demo) => Promise<void> = async () => {};
