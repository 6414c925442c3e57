import { capitalise } from '@pencilled/core/day-words';
import { eventWith } from '@pencilled/core/events';
import { type ChosenMention, isCardOfMention } from '@pencilled/core/mention-cards';
import type { Card, Proposal } from '@pencilled/core/proposals';
import { type Mention, NO_REMARKS } from '@pencilled/core/remarks';
import { and, eq } from 'drizzle-orm';

import { type Caller, visibleFamilyProposals } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { proposals } from '../db/tables/proposals';
import { changeHousehold } from '../household/changes';
import { loadItem, loadItemDetail } from '../inbox/read-items';
import { findDates } from '../reading/dates/find-dates';
import { flagDuplicates } from '../reading/duplicates';
import { isMonthFirstIn } from '../reading/letter';
import { createProposals } from './create-proposals';
import { listProposals } from './read-proposals';

const TITLE_CHARACTERS = 80;
const LEAD_IN_TO_A_DATE = /(?:\s+(?:is|are|on|by|at|from|until|в|во|до|к|на|с))*[\s,:;(–—-]*$/iu;
const LOOSE_ENDS = /^[\s.,:;)•*–—-]+|[\s.,:;–—-]+$/gu;

/** The phrase without its date, which the card shows by itself. */
function titleFor(phrase: string, { today, household }: Caller): string {
  const [date] = findDates(phrase, { today, isMonthFirst: isMonthFirstIn(household.timeZone) });
  const rest = date
    ? phrase.slice(0, date.start).replace(LEAD_IN_TO_A_DATE, '') + phrase.slice(date.end)
    : phrase;
  const words = (rest.replace(LOOSE_ENDS, '') || phrase).replace(/\s+/g, ' ');
  return capitalise([...words].slice(0, TITLE_CHARACTERS).join(''));
}

function toCard({ date, time, sourcePhrase, phraseStart }: Mention, caller: Caller): Card {
  const event = eventWith({ title: titleFor(sourcePhrase, caller), date, startTime: time });
  return { change: { kind: 'addEvent', event }, sourcePhrase, phraseStart, remarks: NO_REMARKS };
}

/** Gives a card to a date that a letter only mentions. A second tap finds the same card. */
export async function proposeMention(
  outer: Context,
  caller: Caller,
  { itemId, date, phraseStart }: ChosenMention,
): Promise<Proposal> {
  const { mentions = [] } = (await loadItemDetail(outer, caller, itemId)).content ?? {};
  const mention = onlyRow(
    mentions.filter((each) => each.date === date && each.phraseStart === phraseStart),
  );
  const ofItem = and(visibleFamilyProposals(caller), eq(proposals.sourceItemId, itemId));

  return changeHousehold(outer, caller.householdId, async (context) => {
    const { title, submittedBy } = await loadItem(context, caller, itemId);
    const made = (await listProposals(context, ofItem)).find((it) => isCardOfMention(it, mention));
    if (made) return made;

    const origin = {
      householdId: caller.householdId,
      createdBy: 'assistant',
      authorId: submittedBy,
      sourceItemId: itemId,
      sourceTitle: title,
    } as const;
    const cards = await flagDuplicates(context, caller, [toCard(mention, caller)]);
    return onlyRow(await createProposals(context, origin, cards));
  });
}
