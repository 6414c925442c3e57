import type { Day } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';
import type { Card } from '@pencilled/core/proposals';
import type { Mention } from '@pencilled/core/remarks';

import { Refusal } from '../refusal';
import { toCards } from './cards';
import { toLine } from './checks/new-records';
import { checkRestatement } from './checks/restatements';
import { type Letter, scanLetter, toLetterInput } from './letter';
import { type LetterAnswer, letterAnswerSchema, type LetterInput } from './letter-model';
import { findMentions } from './mentions';
import { languageOf } from './text/language';

export interface Reading {
  readonly title: string;
  /** The letter's own, which may not be the household's. */
  readonly language: Language;
  readonly kind: LetterAnswer['kind'];
  readonly writtenOn: Day | null;
  readonly cards: Card[];
  readonly mentions: Mention[];
}

/** Has a model read the letter, and trusts none of its answer that the letter does not bear out. */
export async function readLetter(
  letter: Letter,
  find: (input: LetterInput) => Promise<LetterAnswer>,
): Promise<Reading> {
  // With the wait for the model between them, the scan and the checks never stall us together.
  const scan = scanLetter(letter);
  const answer = letterAnswerSchema.safeParse(await find(toLetterInput(letter))).data;
  if (!answer) throw new Refusal('modelFailed');

  const about = {
    title: toLine(answer.title),
    kind: answer.kind,
    language: languageOf(letter.text),
  };
  // A passport's dates and numbers must not reach the family's cards, which need no unlock.
  if (answer.kind === 'identityDocument')
    return { ...about, writtenOn: null, cards: [], mentions: [] };

  const cards = toCards(letter, answer.findings, scan).map((card) =>
    checkRestatement(card, letter, scan),
  );
  return {
    ...about,
    writtenOn: scan.writtenOn,
    cards,
    mentions: findMentions(letter, cards, scan),
  };
}
