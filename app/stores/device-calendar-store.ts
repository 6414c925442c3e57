import type { Stop } from '@/utils/emitter';

export function startDeviceCalendar(): Stop {
  return () => {};
}
