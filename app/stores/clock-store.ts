import { type WallClock, wallClockAt } from '@pencilled/core/days';
import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

import { services } from '@/services/device/services';
import { type Stop, stopAll } from '@/utils/emitter';

interface Clock {
  readonly now: Date;
  readonly wallClockIn: (timeZone: string) => WallClock;
}

/** A zone's offset is slow to work out on a phone, so every row on a screen shares one reading. */
function clockAt(now: Date): Clock {
  const readings: Record<string, WallClock> = {};
  return { now, wallClockIn: (timeZone) => (readings[timeZone] ??= wallClockAt(now, timeZone)) };
}

/** The present, to the minute, for whatever is drawn from it. */
export const useClock = create<Clock>(() => clockAt(new Date(0)));

function tick(): void {
  useClock.setState(clockAt(services().phone.now()));
}

export function startClock(): Stop {
  tick();
  const timer = setInterval(tick, millisecondsInMinute);
  return stopAll([() => clearInterval(timer), services().appEvents.onAppState(tick)]);
}
