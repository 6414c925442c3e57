import { isCardOfMention } from '@pencilled/core/mention-cards';
import type { Proposal } from '@pencilled/core/proposals';
import type { Mention, Remarks } from '@pencilled/core/remarks';

type Group = 'family' | 'school' | 'mentions';

/** One line of a letter's list of cards. */
export type LetterLine = { readonly key: string } & (
  | { readonly kind: 'label'; readonly group: Group; readonly cards: readonly Proposal[] }
  | { readonly kind: 'audience'; readonly cards: readonly Proposal[] }
  | { readonly kind: 'card'; readonly proposal: Proposal }
  | { readonly kind: 'fold'; readonly count: number }
  | { readonly kind: 'dismissal' }
  | { readonly kind: 'mention'; readonly mention: Mention }
);

function toLine(proposal: Proposal): LetterLine {
  return { key: proposal.id, kind: 'card', proposal };
}

/** `cards` are those that the label's "Approve all" may take. */
function labelled(group: Group, cards: readonly Proposal[], lines: LetterLine[]): LetterLine[] {
  return lines.length > 0 ? [{ key: group, kind: 'label', group, cards }, ...lines] : [];
}

function schoolLines(cards: readonly Proposal[]): LetterLine[] {
  if (cards.length === 0) return [];
  return [{ key: 'audience', kind: 'audience', cards }, ...cards.map(toLine)];
}

/**
 * Own children first, the whole school next, other classes folded, then the dates that got no card.
 * A card that is made from one of those takes its place.
 */
export function letterLines(
  proposals: readonly Proposal[],
  mentions: readonly Mention[],
  isUnfolded: boolean,
): LetterLine[] {
  const mentioned = mentions.map((mention, index): LetterLine => {
    const card = proposals.find((proposal) => isCardOfMention(proposal, mention));
    return card ? toLine(card) : { key: `mention ${index}`, kind: 'mention', mention };
  });
  const found = proposals.filter(({ id }) => !mentioned.some(({ key }) => key === id));
  const concerning = (whom: Remarks['concerns']): Proposal[] =>
    found.filter(({ remarks }) => remarks.concerns === whom);

  const ours = concerning('ourChildren');
  const school = concerning('everyone');
  const others = concerning('otherClasses');
  const fold: LetterLine = { key: 'fold', kind: 'fold', count: others.length };
  const dismissal: LetterLine = { key: 'dismissal', kind: 'dismissal' };
  return [
    ...labelled('family', proposals, ours.map(toLine)),
    ...(ours.length > 0
      ? labelled('school', school, schoolLines(school))
      : labelled('family', proposals, schoolLines(school))),
    ...(others.length > 0 ? [fold] : []),
    ...(isUnfolded ? others.map(toLine) : []),
    ...(proposals.length > 1 ? [dismissal] : []),
    ...labelled('mentions', [], mentioned),
  ];
}
