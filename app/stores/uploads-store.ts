import type { Stop } from '@/utils/emitter';

export function startUploads(): Stop {
  return () => {};
}
