import type { Snapshot } from '@pencilled/core/snapshot';
import { createWithEqualityFn } from 'zustand/traditional';

import { api } from '@/services/api';
import { services } from '@/services/device/services';
import type { OutboxEntry } from '@/services/outbox-entries';
import { queryClient } from '@/services/queries';
import { withQueued } from '@/services/queued-view';
import { cacheSnapshot, loadCachedSnapshot, removeCachedSnapshot } from '@/services/snapshot-cache';
import type { Stop } from '@/utils/emitter';
import { parseSnapshot } from '@/utils/parse-snapshot';

import { signOuts, useSession } from './session-store';

interface HouseholdState {
  /** What the screens show: the server's snapshot with the queued writes laid over it. */
  readonly snapshot?: Snapshot;
  /** The server's snapshot as it came. */
  readonly served?: Snapshot;
  readonly tag?: string;
}

interface Fetched {
  readonly served: Snapshot;
  readonly tag?: string;
}

const NOT_MODIFIED = 304;

export const useHousehold = createWithEqualityFn<HouseholdState>(() => ({}));

export async function fetchSnapshot(): Promise<Fetched> {
  const { served, tag } = useHousehold.getState();
  const response = await api.send({ url: '/snapshot', headers: { 'if-none-match': tag } });
  if (response.status === NOT_MODIFIED && served) return { served, tag };
  return { served: parseSnapshot(response.data, served), tag: String(response.headers.etag) };
}

export function showQueued(queued: readonly OutboxEntry[]): void {
  const { served } = useHousehold.getState();
  useHousehold.setState({ snapshot: served && queued.reduce(withQueued, served) });
}

/** Shows a fetched snapshot under the writes that it does not hold yet, then stores it. */
export async function replaceSnapshot(
  loginId: string,
  { served, tag }: Fetched,
  queued: readonly OutboxEntry[],
): Promise<void> {
  const known = useHousehold.getState().served;
  useHousehold.setState({ served, tag, snapshot: queued.reduce(withQueued, served) });
  if (served === known) return;
  // What was loaded under another role may no longer be this member's to hold.
  if (known && known.me.can !== served.me.can) void queryClient.resetQueries();
  // A phone with no room for the copy still syncs.
  await cacheSnapshot({ loginId, tag, snapshot: served }).catch(services().crashReports.report);
}

function forgetHousehold(): Promise<void> {
  useHousehold.setState({}, true);
  return removeCachedSnapshot();
}

export async function startHousehold(): Promise<Stop> {
  const { loginId, snapshot, tag } = (await loadCachedSnapshot()) ?? {};
  const isOurs = loginId === useSession.getState().credentials?.loginId;
  useHousehold.setState(isOurs ? { snapshot, served: snapshot, tag } : {}, true);
  return signOuts.on(forgetHousehold);
}
