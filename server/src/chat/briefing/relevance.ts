import { keyWordsOf } from '@pencilled/core/same-event';

/** A message, and the one before it: "And where is it?" is about whatever that one named. */
export interface Topic {
  readonly text: string;
  readonly previous: string;
}

const WEIGHT_OF_OWN_WORD = 100;

/** The records that share words with the topic, the best match first. */
export function namedIn<Item>(
  { text, previous }: Topic,
  items: readonly Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const weights = new Map(keyWordsOf(previous).map((word) => [word, 1]));
  for (const word of keyWordsOf(text)) weights.set(word, WEIGHT_OF_OWN_WORD);
  const scoreOf = (item: Item): number =>
    keyWordsOf(wordsOf(item)).reduce((sum, word) => sum + (weights.get(word) ?? 0), 0);

  return items
    .map((item) => ({ item, score: scoreOf(item) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

const MAX_RECORDS_OF_A_KIND = 30;

/** As many records as a model is given: those that the topic names, then the others in order. */
export function mostRelevant<Item>(
  topic: Topic,
  items: readonly Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const kept = [...new Set([...namedIn(topic, items, wordsOf), ...items])];
  return kept.slice(0, MAX_RECORDS_OF_A_KIND);
}
