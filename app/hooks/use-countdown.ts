import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import { services } from '@/services/device/services';

/** The seconds left, counted from the first draw, so a phone whose clock is wrong counts right. */
export function useCountdown(seconds: number): number {
  const [start] = useState(() => services().phone.now());
  const [now, setNow] = useState(start);

  useEffect(() => {
    const timer = setInterval(() => setNow(services().phone.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, seconds - differenceInSeconds(now, start, { roundingMethod: 'round' }));
}
