import type { AssistantBlock } from '@pencilled/core/snapshot';

import { toViewer, type Viewer } from '../access';
import { assistantBlockFor } from '../consent/assistant-block';
import type { Context } from '../context';
import { describeFailure } from '../failures';
import { listMemberRows, loadViewer } from '../family/members';
import { Refusal } from '../refusal';
import type { Model } from './model';
import { countModelCall } from './rate';

export const CALL_DEADLINE_MS = 120_000;
const CONSENT_CHECK_MS = 1_000;

export async function findAssistantBlock(
  context: Context,
  viewer: Viewer,
): Promise<AssistantBlock | null> {
  const family = await listMemberRows(context, viewer.householdId);
  return assistantBlockFor(context, viewer, family);
}

/** The members who may use the assistant now. */
export async function listAssistantUserIds(
  context: Context,
  householdId: string,
): Promise<string[]> {
  const family = await listMemberRows(context, householdId);
  if (!family[0]) return [];
  const { household } = await loadViewer(context, family[0].id);
  const now = context.clock.now();
  return family
    .filter((member) => !assistantBlockFor(context, toViewer(member, household, now), family))
    .map((member) => member.id);
}

/** Refuses unless the member may use the assistant now. Call it again before saving an answer. */
export async function requireAssistant(context: Context, memberId: string): Promise<Viewer> {
  const viewer = await loadViewer(context, memberId);
  const block = await findAssistantBlock(context, viewer);
  if (block) throw new Refusal(block);
  return viewer;
}

/**
 * The only way to the model: one call on a member's behalf, outside any transaction. Whatever goes
 * wrong in the call, it throws a refusal. A private chat names its login.
 */
export async function askModel<Answer>(
  context: Context,
  memberId: string,
  call: (model: Model, signal: AbortSignal) => Promise<Answer>,
  privateLoginId: string | null = null,
): Promise<Answer> {
  await countModelCall(context, await requireAssistant(context, memberId), privateLoginId);

  const stop = new AbortController();
  const deadline = setTimeout(() => stop.abort(new Refusal('modelTimedOut')), CALL_DEADLINE_MS);
  // Consent may be withdrawn through another server process, so only the database can tell.
  const watch = setInterval(() => {
    requireAssistant(context, memberId).catch((error: unknown) => {
      if (error instanceof Refusal) stop.abort(error);
    });
  }, CONSENT_CHECK_MS);

  try {
    return await call(context.model, stop.signal);
  } catch (error) {
    stop.signal.throwIfAborted();
    if (error instanceof Refusal) throw error;
    context.log.warn(describeFailure(error), 'model call failed');
    throw new Refusal('modelFailed');
  } finally {
    clearTimeout(deadline);
    clearInterval(watch);
  }
}
