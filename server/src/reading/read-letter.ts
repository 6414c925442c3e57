import type { Day } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';
import type { Card } from '@pencilled/core/proposals';
import type { Mention } from '@pencilled/core/remarks';

import { toCards } from './cards';
import { type Letter, toLetterInput } from './letter';
import type { LetterAnswer, LetterInput } from './letter-model';

export interface Reading {
  readonly title: string;
  /** The letter's own, which may not be the household's. */
  readonly language: Language;
  readonly kind: LetterAnswer['kind'];
  readonly writtenOn: Day | null;
  readonly cards: Card[];
  readonly mentions: Mention[];
}

export async function readLetter(
  letter: Letter,
  find: (input: LetterInput) => Promise<LetterAnswer>,
): Promise<Reading> {
  const { title, kind, findings } = await find(toLetterInput(letter));
  const language = /[а-я]/i.test(letter.text) ? 'ru' : 'en';
  return { title, kind, language, writtenOn: null, cards: toCards(letter, findings), mentions: [] };
}
