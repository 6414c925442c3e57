import type { BackgroundSync } from '@/services/device/background-sync';

export interface BackgroundSyncStandIn extends BackgroundSync {
  /** Runs the defined work, as the system would, if the app has asked for that. */
  wake(): Promise<void>;
}

export function createBackgroundSyncStandIn(): BackgroundSyncStandIn {
  let defined: (() => Promise<void>) | undefined;
  let isEnabled = false;

  return {
    define(work) {
      defined = work;
    },
    async enable() {
      isEnabled = true;
    },
    async wake() {
      if (isEnabled) await defined?.();
    },
  };
}
