import type { InboxItem } from '@pencilled/core/inbox';
import { useEffect, useState } from 'react';

import { services } from '@/services/device/services';

const STILL_READING_MS = 60_000;

/** Whether an item's reading has run for more than a minute. */
export function useIsStillReading({ status, readingSince }: InboxItem): boolean {
  const start = status === 'processing' ? readingSince : null;
  const [slowStart, setSlowStart] = useState<string>();

  useEffect(() => {
    if (!start) return undefined;
    const wait = Date.parse(start) + STILL_READING_MS - services().phone.now().getTime();
    // A phone whose clock is behind still waits no more than the minute.
    const timer = setTimeout(
      () => setSlowStart(start),
      Math.max(0, Math.min(wait, STILL_READING_MS)),
    );
    return () => clearTimeout(timer);
  }, [start]);

  return start === slowStart;
}
