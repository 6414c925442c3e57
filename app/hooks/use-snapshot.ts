import type { Action } from '@pencilled/core/actions';
import { isChild, type Member } from '@pencilled/core/members';
import type { Snapshot } from '@pencilled/core/snapshot';

import { useHousehold } from '@/stores/household-store';
import { areAlike } from '@/utils/alike';

function loaded(snapshot: Snapshot | undefined): Snapshot {
  if (!snapshot) throw new Error('No household is loaded');
  return snapshot;
}

/** A part of the snapshot. Pick something that it holds: a new array or object would never settle. */
export function useSnapshot<Part>(pick: (snapshot: Snapshot) => Part): Part {
  return useHousehold(({ snapshot }) => pick(loaded(snapshot)));
}

/** Something worked out from the snapshot. Only a different answer draws the component again. */
export function useDerived<Answer>(derive: (snapshot: Snapshot) => Answer): Answer {
  return useHousehold(({ snapshot }) => derive(loaded(snapshot)), areAlike);
}

export function useCan(action: Action): boolean {
  return useSnapshot(({ me }) => me.can.includes(action));
}

export function useMembers(): Member[] {
  return useSnapshot(({ members }) => members);
}

export function useChildren(): Member[] {
  return useMembers().filter(isChild);
}

export function useMember(id: string | null): Member | undefined {
  return useSnapshot(({ members }) => members.find((member) => member.id === id));
}
