import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

import { services } from '@/services/device/services';
import { type Stop, stopAll } from '@/utils/emitter';

/** The present, to the minute, for whatever is drawn from it. */
export const useClock = create<{ now: Date }>(() => ({ now: new Date(0) }));

function tick(): void {
  useClock.setState({ now: services().phone.now() });
}

export function startClock(): Stop {
  tick();
  const timer = setInterval(tick, millisecondsInMinute);
  return stopAll([() => clearInterval(timer), services().appEvents.onAppState(tick)]);
}
