import { type Snapshot, snapshotSchema } from '@pencilled/core/snapshot';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { api } from '@/services/api';
import { snapshotCache } from '@/services/snapshot-cache';
import type { Stop } from '@/utils/emitter';

import { signOuts, useSession } from './session-store';

interface HouseholdState {
  readonly snapshot?: Snapshot;
  readonly tag?: string;
}

const NOT_MODIFIED = 304;

export const useHousehold = create<HouseholdState>(() => ({}));

export async function refreshSnapshot(loginId: string): Promise<Snapshot> {
  const known = useHousehold.getState();
  const response = await api.send({ url: '/snapshot', headers: { 'if-none-match': known.tag } });
  if (response.status === NOT_MODIFIED && known.snapshot) return known.snapshot;

  // Parts that did not change keep their identity, so what shows them is not drawn again.
  const snapshot = replaceEqualDeep(known.snapshot, snapshotSchema.parse(response.data));
  const tag = String(response.headers.etag);
  useHousehold.setState({ snapshot, tag });
  await snapshotCache.save({ loginId, tag, snapshot });
  return snapshot;
}

function forgetHousehold(): Promise<void> {
  useHousehold.setState({}, true);
  return snapshotCache.remove();
}

export async function startHousehold(): Promise<Stop> {
  const cached = await snapshotCache.load();
  const isOurs = cached && cached.loginId === useSession.getState().credentials?.loginId;
  useHousehold.setState(isOurs ? { snapshot: cached.snapshot, tag: cached.tag } : {}, true);
  return signOuts.on(forgetHousehold);
}
