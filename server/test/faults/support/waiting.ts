import { vi } from 'vitest';

/** A request that takes longer has stalled. It is far above any real time, for a busy machine. */
export const STALL_MS = 20_000;

/** Asks again and again until the answer is truthy, and returns that. */
export function until(check) {
  return vi.waitUntil(check, { timeout: 2 * STALL_MS, interval: 20 });
}
