import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import { services } from '@/services/device/services';

/** The seconds left, counted from the first draw, so a phone whose clock is wrong counts right. */
export function useCountdown(seconds: number): number {
  const [passed, setPassed] = useState(0);

  useEffect(() => {
    const { phone } = services();
    const start = phone.now();
    const tick = (): void =>
      setPassed(differenceInSeconds(phone.now(), start, { roundingMethod: 'round' }));
    const timer = setInterval(tick, millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, seconds - passed);
}
