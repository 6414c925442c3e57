import { type Notice, noticesSchema } from '@pencilled/core/notices';
import { HttpStatusCode } from 'axios';
import { z } from 'zod';
import { create } from 'zustand';

import { api } from '@/services/api';
import type { NoticePermission } from '@/services/device/notifications';
import { services } from '@/services/device/services';
import { eraseNotices, handOverNotices } from '@/services/notice-schedule';
import { storedValue } from '@/services/storage';
import { type Stop, stopAll } from '@/utils/emitter';
import { oneAtATime } from '@/utils/one-at-a-time';

import { openLink } from './navigation-store';
import { signOuts, useSession } from './session-store';
import { sync, syncs } from './sync-store';

interface NoticesState {
  readonly permission: NoticePermission;
  /** Those just sent, and the coming ones, as of the last sync. */
  readonly notices: readonly Notice[];
  readonly tag?: string;
  /** The banners that were put away on this phone. */
  readonly dismissed: readonly string[];
}

const storedDismissals = storedValue('dismissedBanners', z.array(z.string()));

export const useNotices = create<NoticesState>(() => ({
  permission: 'unasked',
  notices: [],
  dismissed: [],
}));

let registeredToken: string | undefined;
let hasJustStarted = true;

function report(error: unknown): void {
  services().crashReports.report(error);
}

/** Erasing waits its turn too, or a run under way would schedule behind it. */
const updateSystem = oneAtATime(async () => {
  const { permission, notices } = useNotices.getState();
  if (!useSession.getState().credentials) return eraseNotices().catch(report);
  if (permission !== 'granted') return;
  await handOverNotices(notices, hasJustStarted).catch(report);
  hasJustStarted = false;
});

async function registerOnce(): Promise<void> {
  const token = useSession.getState().credentials?.deviceId;
  if (!token || token === registeredToken) return;
  await services().notifications.register(token);
  registeredToken = token;
}

async function fetchNotices(): Promise<void> {
  const headers = { 'if-none-match': useNotices.getState().tag };
  const response = await api.send({ url: '/notices', headers });
  if (response.status === HttpStatusCode.NotModified) return;
  useNotices.setState({
    notices: noticesSchema.parse(response.data),
    tag: String(response.headers.etag),
  });
}

async function refreshNotices(): Promise<void> {
  await fetchNotices();
  const permission = await services().notifications.permission();
  useNotices.setState({ permission });
  await updateSystem();
  if (permission === 'granted') await registerOnce();
}

export async function allowNotices(): Promise<void> {
  useNotices.setState({ permission: await services().notifications.askPermission() });
  await sync();
}

export function dismissBanner(name: string): Promise<void> {
  const dismissed = [...useNotices.getState().dismissed, name];
  useNotices.setState({ dismissed });
  return storedDismissals.save(dismissed);
}

async function forgetNotices(): Promise<void> {
  useNotices.setState({ notices: [], tag: undefined, dismissed: [] });
  await Promise.all([updateSystem(), storedDismissals.remove()]);
}

export async function startNotices(): Promise<Stop> {
  const { notifications, backgroundSync } = services();
  const [permission, dismissed = []] = await Promise.all([
    notifications.permission(),
    storedDismissals.load(),
  ]);
  useNotices.setState({ permission, notices: [], dismissed }, true);
  registeredToken = undefined;
  hasJustStarted = true;
  backgroundSync.enable().catch(report);
  return stopAll([
    syncs.on(refreshNotices),
    signOuts.on(forgetNotices),
    notifications.onNotification(({ link }) => openLink(link)),
  ]);
}
