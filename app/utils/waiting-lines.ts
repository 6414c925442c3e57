import type { Proposal } from '@pencilled/core/proposals';

/** One line of the page of waiting cards. */
export type WaitingLine = { readonly key: string } & (
  | { readonly kind: 'source'; readonly first: Proposal; readonly cards: Proposal[] }
  | { readonly kind: 'audience'; readonly cards: Proposal[] }
  | { readonly kind: 'card'; readonly proposal: Proposal }
  | { readonly kind: 'otherClasses'; readonly itemId: string; readonly count: number }
  | { readonly kind: 'decided' }
);

function toLine(proposal: Proposal): WaitingLine {
  return { key: proposal.id, kind: 'card', proposal };
}

function sourceKeyOf({ sourceItemId, createdBy, authorId }: Proposal): string {
  return sourceItemId ?? (createdBy === 'member' ? `member ${authorId}` : 'chat');
}

function linesOfSource(key: string, cards: Proposal[]): WaitingLine[] {
  const [first] = cards;
  if (!first) return [];
  const ours = cards.filter(({ remarks }) => remarks.concerns === 'ourChildren');
  const folded = cards.filter(
    (card) => card.sourceItemId && card.remarks.concerns === 'otherClasses',
  );
  const rest = cards.filter((card) => !ours.includes(card) && !folded.includes(card));

  const lines: WaitingLine[] = [
    { key, kind: 'source', first, cards },
    ...ours.map(toLine),
    { key: `audience ${key}`, kind: 'audience', cards: rest },
    ...rest.map(toLine),
  ];
  if (folded.length === 0) return lines;
  return [
    ...lines,
    { key: `folded ${key}`, kind: 'otherClasses', itemId: key, count: folded.length },
  ];
}

/** The waiting cards under where each came from, then the recent decisions that are not among them. */
export function waitingLines(
  waiting: readonly Proposal[],
  decided: readonly Proposal[],
): WaitingLine[] {
  const sources = [...new Set(waiting.map(sourceKeyOf))].flatMap((key) =>
    linesOfSource(
      key,
      waiting.filter((card) => sourceKeyOf(card) === key),
    ),
  );
  const earlier = decided.filter(({ id }) => !waiting.some((card) => card.id === id));
  if (earlier.length === 0) return sources;
  return [...sources, { key: 'decided', kind: 'decided' }, ...earlier.map(toLine)];
}
