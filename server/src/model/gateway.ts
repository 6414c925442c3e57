import { assistantBlockFor } from '../consent/assistant-block';
import type { Context } from '../context';
import { listMemberRows, loadViewer } from '../family/members';
import { Refusal } from '../refusal';
import type { Model } from './model';

const CALL_DEADLINE_MS = 120_000;

/** Refuses unless the member may use the assistant now. Call it again before saving an answer. */
export async function requireAssistant(context: Context, memberId: string): Promise<void> {
  const viewer = await loadViewer(context, memberId);
  const family = await listMemberRows(context, viewer.householdId);
  const block = assistantBlockFor(viewer, family, context.clock.now());
  if (block) throw new Refusal(block);
}

/** The only way to the model: one call on a member's behalf, outside any transaction. */
export async function askModel<Answer>(
  context: Context,
  memberId: string,
  call: (model: Model, signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  await requireAssistant(context, memberId);
  return call(context.model, AbortSignal.timeout(CALL_DEADLINE_MS));
}
