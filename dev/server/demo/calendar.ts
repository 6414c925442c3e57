import type { Demo } from './demo';

export const seedCalendar: (demo: Demo) => Promise<void> = async () => {};
