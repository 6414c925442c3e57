import type { Snapshot } from '@pencilled/core/snapshot';
import { z } from 'zod';
import { create } from 'zustand';

import { mirrorSnapshot } from '@/services/calendar-mirror';
import { services } from '@/services/device/services';
import { storedValue } from '@/services/storage';
import { changedDays } from '@/utils/changed-days';
import { type Stop, stopAll } from '@/utils/emitter';
import { oneAtATime } from '@/utils/one-at-a-time';

import { signOuts } from './session-store';
import { syncs } from './sync-store';

const choiceSchema = z.enum(['unasked', 'linked', 'unlinked']);
type Choice = z.infer<typeof choiceSchema>;

/** Why a linked calendar is not kept in step. */
type Obstacle = 'denied' | 'hidden' | 'failed';

interface DeviceCalendarState {
  readonly choice: Choice;
  readonly obstacle?: Obstacle;
}

const storedChoice = storedValue('deviceCalendar', choiceSchema);

export const useDeviceCalendar = create<DeviceCalendarState>(() => ({ choice: 'unasked' }));

/** Only what the server has confirmed is mirrored: never the cache, nor a queued write. */
let synced: Snapshot | undefined;
/** What the device calendar is known to hold in full. */
let mirrored: { readonly calendarId: string; readonly snapshot: Snapshot } | undefined;

function isLinked(): boolean {
  return useDeviceCalendar.getState().choice === 'linked';
}

async function mirrorChanges(calendarId: string, snapshot: Snapshot): Promise<void> {
  const held = mirrored?.calendarId === calendarId ? mirrored.snapshot : undefined;
  const window = changedDays(held, snapshot);
  if (!window) return;

  mirrored = undefined;
  const isWanted = (): boolean => isLinked() && snapshot === synced;
  const hasFinished = await mirrorSnapshot(calendarId, { ...snapshot, window }, isWanted);
  if (hasFinished) mirrored = { calendarId, snapshot };
}

async function mirrorLatest(): Promise<Obstacle | undefined> {
  const { calendar } = services();
  if (!(await calendar.isAllowed())) return 'denied';
  const snapshot = synced;
  if (!snapshot || snapshot === mirrored?.snapshot) return undefined;

  const calendarId = await calendar.open();
  if (calendarId === null) return 'hidden';
  await mirrorChanges(calendarId, snapshot);
  return undefined;
}

function reportFailure(error: unknown): Obstacle {
  services().crashReports.report(error);
  return 'failed';
}

/** Resolves once the device calendar shows the last sync. It never rejects. */
export const updateDeviceCalendar = oneAtATime(async () => {
  const obstacle = isLinked() ? await mirrorLatest().catch(reportFailure) : undefined;
  useDeviceCalendar.setState({ obstacle });
});

function choose(choice: Choice): Promise<void> {
  useDeviceCalendar.setState({ choice });
  return storedChoice.save(choice);
}

export async function linkDeviceCalendar(): Promise<void> {
  await services().calendar.askPermission();
  await choose('linked');
  await updateDeviceCalendar();
}

/** The system's question comes with the first approval, when its reason is plain. */
export async function linkDeviceCalendarIfUnasked(): Promise<void> {
  if (useDeviceCalendar.getState().choice === 'unasked') await linkDeviceCalendar();
}

async function stopMirroring(choice: Choice): Promise<void> {
  const { calendar } = services();
  const wasLinked = isLinked();
  await choose(choice);
  // A run that is under way must end first, or it would write behind the eraser.
  await updateDeviceCalendar();
  mirrored = undefined;
  if (wasLinked && (await calendar.isAllowed())) await calendar.erase();
}

export function unlinkDeviceCalendar(): Promise<void> {
  return stopMirroring('unlinked');
}

function forgetDeviceCalendar(): Promise<void> {
  synced = undefined;
  return stopMirroring('unasked');
}

/** The sync does not wait, since a first mirror can take minutes. */
function followSync(snapshot: Snapshot): void {
  if (changedDays(synced, snapshot)) synced = snapshot;
  void updateDeviceCalendar();
}

export async function startDeviceCalendar(): Promise<Stop> {
  synced = mirrored = undefined;
  useDeviceCalendar.setState({ choice: (await storedChoice.load()) ?? 'unasked' }, true);
  return stopAll([syncs.on(followSync), signOuts.on(forgetDeviceCalendar)]);
}
