import { type Notice, noticeSchema } from '@pencilled/core/notices';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/config/i18n';
import type { Stop } from '@/utils/emitter';

import { registerPushToken } from '../push-token';

export type NoticePermission = 'granted' | 'unasked' | 'denied';

/** With no push vendor, our own server nudges a registered device over its socket. */
interface PushService {
  /** The token is the device's own id. */
  register(token: string): Promise<void>;
  /** Hears each notice that is tapped, also the one that started the app. */
  onNotification(handler: (notice: Notice) => void): Stop;
}

export interface Notifications extends PushService {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  show(notice: Notice): Promise<void>;
  /** Takes the place of a scheduled notice that has the same key. */
  schedule(notice: Notice): Promise<void>;
  scheduled(): Promise<Notice[]>;
  cancel(key: string): Promise<void>;
  /** Removes all that is scheduled or shown. */
  clear(): Promise<void>;
}

const channelId = 'notices';

/** Android shows nothing, not even its question for permission, until there is a channel. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(channelId, {
    name: i18n.t('settings.topics.notices'),
    importance: System.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: System.NotificationPermissionsStatus): NoticePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

function noticeOf(request: System.NotificationRequest): Notice | undefined {
  return noticeSchema.safeParse(request.content.data).data;
}

async function hand(notice: Notice, trigger: System.NotificationTriggerInput): Promise<void> {
  const content = { title: notice.title, body: notice.body, sound: true, data: notice };
  await prepareChannel();
  await System.scheduleNotificationAsync({ identifier: notice.key, content, trigger });
}

export const notifications: Notifications = {
  register: registerPushToken,

  onNotification(handler) {
    // Without this, a notice that comes due while the app is open is dropped.
    System.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function follow({ notification }: System.NotificationResponse): void {
      System.clearLastNotificationResponse();
      const notice = noticeOf(notification.request);
      if (notice) handler(notice);
    }

    const startingTap = System.getLastNotificationResponse();
    if (startingTap) follow(startingTap);
    const subscription = System.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },

  permission: async () => toPermission(await System.getPermissionsAsync()),
  async askPermission() {
    await prepareChannel();
    return toPermission(await System.requestPermissionsAsync());
  },

  show: (notice) => hand(notice, { channelId }),
  schedule: (notice) =>
    hand(notice, {
      type: System.SchedulableTriggerInputTypes.DATE,
      date: new Date(notice.at),
      channelId,
    }),
  async scheduled() {
    const requests = await System.getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => noticeOf(request) ?? []);
  },
  cancel: (key) => System.cancelScheduledNotificationAsync(key),
  async clear() {
    await System.cancelAllScheduledNotificationsAsync();
    await System.dismissAllNotificationsAsync();
  },
};
