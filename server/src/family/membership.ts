import type { Action } from '@pencilled/core/actions';

import { requireAction, type Viewer } from '../access';
import type { Context } from '../context';
import { changeHousehold } from '../household/changes';
import { loadViewer } from './members';

/**
 * Changes who is in the household. The caller is judged again once it is locked, so that two
 * parents cannot remove each other at once, nor one remove another who has just become the owner.
 */
export function changeMembership<Result>(
  outer: Context,
  caller: Viewer,
  action: Action,
  work: (context: Context, viewer: Viewer) => Promise<Result>,
): Promise<Result> {
  return changeHousehold(outer, caller.householdId, async (context) => {
    const viewer = await loadViewer(context, caller.id);
    requireAction(viewer, action);
    return work(context, viewer);
  });
}
