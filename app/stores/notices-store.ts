import type { Stop } from '@/utils/emitter';

export function startNotices(): Stop {
  return () => {};
}
