import type { Answer } from '@pencilled/core/chat';
import type { Card } from '@pencilled/core/proposals';
import { and, eq, type SQL } from 'drizzle-orm';

import { requireAction, type Viewer } from '../access';
import { type Context, inTransaction } from '../context';
import { chatMessages, type MessageRow } from '../db/tables/chat';
import { describeFailure } from '../failures';
import { loadViewer } from '../family/members';
import { changeHousehold } from '../household/changes';
import { askModel, requireAssistant } from '../model/gateway';
import { createProposals } from '../proposals/create-proposals';
import { flagDuplicates } from '../reading/duplicates';
import { Refusal } from '../refusal';
import { prepareBriefing } from './briefing/briefing';
import { checkAnswer } from './check-answer';
import { checkCards } from './check-cards';
import { failMessages, isWaiting } from './fail-messages';
import { sealedMessageSchema } from './read-messages';
import { announce } from './send-messages';

type Attempt = Pick<MessageRow, 'id' | 'attempt'>;

interface Outcome {
  readonly text: string;
  readonly answer: Answer;
  readonly cards: readonly Card[];
}

function isStillOn({ id, attempt }: Attempt): SQL | undefined {
  return and(eq(chatMessages.id, id), eq(chatMessages.attempt, attempt), isWaiting);
}

async function save(
  context: Context,
  author: Viewer,
  message: MessageRow,
  outcome: Outcome,
): Promise<void> {
  await requireAssistant(context, author.id);
  const [saved] = await context.db
    .update(chatMessages)
    .set({ status: 'answered', sealed: context.sealer.seal(sealedMessageSchema, outcome) })
    .where(isStillOn(message))
    .returning();
  if (!saved) return;

  const origin = {
    householdId: author.householdId,
    createdBy: 'assistant',
    authorId: author.id,
    chatMessageId: message.id,
    privateLoginId: message.privateLoginId,
  } as const;
  await createProposals(context, origin, await flagDuplicates(context, author, outcome.cards));
  await announce(context, saved);
}

async function askAndSave(outer: Context, message: MessageRow): Promise<void> {
  const { authorId, privateLoginId } = message;
  if (!authorId) throw new Refusal('unknownMember');
  const author = await loadViewer(outer, authorId);
  requireAction(author, privateLoginId ? 'usePrivateSpace' : 'useFamilyChat');

  const { text } = outer.sealer.open(sealedMessageSchema, message.sealed);
  const briefing = await prepareBriefing(outer, author, message, text);
  const reply = await askModel(
    outer,
    author.id,
    (model, signal) => model.replyInChat(briefing.input, signal),
    privateLoginId,
  );
  const cards = await checkCards(outer, author, briefing.input, reply);
  const outcome = { text, cards, answer: checkAnswer(briefing, reply, cards.length > 0) };

  const work = (context: Context): Promise<void> => save(context, author, message, outcome);
  const changesSnapshot = !privateLoginId && cards.length > 0;
  if (changesSnapshot) await changeHousehold(outer, author.householdId, work);
  else await inTransaction(outer, work);
}

export async function answerMessage(context: Context, attempt: Attempt): Promise<void> {
  const [message] = await context.db.select().from(chatMessages).where(isStillOn(attempt));
  if (!message) return;
  try {
    await askAndSave(context, message);
  } catch (error) {
    const isExpected = error instanceof Refusal;
    if (!isExpected) context.log.error(describeFailure(error), 'answering failed');
    await failMessages(context, isStillOn(attempt), isExpected ? error.code : 'modelFailed');
  }
}
