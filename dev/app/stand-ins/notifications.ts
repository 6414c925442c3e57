import type { Notice } from '@pencilled/core/notices';

import type { NoticePermission, Notifications } from '@/services/device/notifications';
import { registerPushToken } from '@/services/push-token';

export interface NotificationsStandIn extends Notifications {
  /** What has appeared on the phone, oldest first. */
  readonly shown: Notice[];
  setPermission(permission: NoticePermission): void;
  /** Shows what was scheduled up to an instant, as the system does with the app closed. */
  reach(instant: string): void;
  /** Before the app starts, this is the tap that starts it. */
  tap(notice: Notice): void;
}

export function createNotificationsStandIn(): NotificationsStandIn {
  const shown: Notice[] = [];
  const scheduled = new Map<string, Notice>();
  let permission: NoticePermission = 'granted';
  let onTap: ((notice: Notice) => void) | undefined;
  let startingTap: Notice | undefined;

  return {
    shown,
    register: registerPushToken,

    onNotification(handler) {
      if (startingTap) handler(startingTap);
      startingTap = undefined;
      onTap = handler;
      return () => {
        onTap = undefined;
      };
    },
    tap(notice) {
      if (onTap) onTap(notice);
      else startingTap = notice;
    },

    permission: async () => permission,
    setPermission(value) {
      permission = value;
    },
    async askPermission() {
      if (permission === 'unasked') permission = 'granted';
      return permission;
    },

    show: async (notice) => void shown.push(notice),
    schedule: async (notice) => void scheduled.set(notice.key, notice),
    scheduled: async () => [...scheduled.values()],
    cancel: async (key) => void scheduled.delete(key),
    async clear() {
      scheduled.clear();
      shown.length = 0;
    },
    reach(instant) {
      for (const notice of scheduled.values()) {
        if (new Date(notice.at) > new Date(instant)) continue;
        scheduled.delete(notice.key);
        shown.push(notice);
      }
    },
  };
}
