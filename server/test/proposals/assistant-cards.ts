import { NO_REMARKS } from '@pencilled/core/remarks';

import { createProposals } from '../../src/proposals/create-proposals';
import { context } from '../support/server';

/** Saves a card as the assistant would. */
export async function assistantCard({ householdId, parent }, change, origin = {}) {
  const [card] = await createProposals(
    context,
    { householdId, createdBy: 'assistant', authorId: parent.id, ...origin },
    [{ change, sourcePhrase: 'As the letter says', phraseStart: 0, remarks: NO_REMARKS }],
  );
  return card;
}
