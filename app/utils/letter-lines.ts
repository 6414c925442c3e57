import { isCardOfMention } from '@pencilled/core/mention-cards';
import type { Proposal } from '@pencilled/core/proposals';
import type { Mention, Remarks } from '@pencilled/core/remarks';

type Group = 'family' | 'school' | 'mentions';

/** One line of a letter's list of cards. */
export type LetterLine = { readonly key: string } & (
  | { readonly kind: 'label'; readonly group: Group; readonly cards: readonly Proposal[] }
  | { readonly kind: 'card'; readonly proposal: Proposal }
  | { readonly kind: 'fold'; readonly count: number }
  | { readonly kind: 'dismissal' }
  | { readonly kind: 'mention'; readonly mention: Mention }
);

function toLine(proposal: Proposal): LetterLine {
  return { key: proposal.id, kind: 'card', proposal };
}

function labelled(group: Group, lines: LetterLine[]): LetterLine[] {
  const cards = lines.flatMap((line) => (line.kind === 'card' ? line.proposal : []));
  return lines.length > 0 ? [{ key: group, kind: 'label', group, cards }, ...lines] : [];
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
  const concerning = (whom: Remarks['concerns']): LetterLine[] =>
    found.filter(({ remarks }) => remarks.concerns === whom).map(toLine);

  const ours = concerning('ourChildren');
  const others = concerning('otherClasses');
  const fold: LetterLine = { key: 'fold', kind: 'fold', count: others.length };
  const dismissal: LetterLine = { key: 'dismissal', kind: 'dismissal' };
  return [
    ...labelled('family', ours),
    ...labelled(ours.length > 0 ? 'school' : 'family', concerning('everyone')),
    ...(others.length > 0 ? [fold] : []),
    ...(isUnfolded ? others : []),
    ...(proposals.length > 1 ? [dismissal] : []),
    ...labelled('mentions', mentioned),
  ];
}
