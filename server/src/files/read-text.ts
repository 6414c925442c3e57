import limitConcurrency from 'p-limit';

import type { Context } from '../context';
import { askModel } from '../model/gateway';
import { Refusal } from '../refusal';
import { withPictureWords } from './picture-words';
import { checkText, type Material, type Page } from './upload';

const PAGES_AT_ONCE = 3;

/** A scan may hold a page number or its scanner's name as text, and nothing else. */
const FEWEST_WORDS_OF_OWN_TEXT = 6;

function hasOwnText(page: Page): boolean {
  return page.text.trim().split(/\s+/, FEWEST_WORDS_OF_OWN_TEXT).length >= FEWEST_WORDS_OF_OWN_TEXT;
}

function nullIfIllegible(error: unknown): null {
  if (error instanceof Refusal && error.code === 'unreadablePhoto') return null;
  throw error;
}

/**
 * The words of some material: its own text, and what the model sees or hears in the rest on a
 * member's behalf. One illegible page does not spoil the others. Call it outside any transaction.
 */
export async function readText(
  context: Context,
  memberId: string,
  { kind, text, pages, original }: Material,
  onPageSeen?: (pageNumber: number, isLegible: boolean) => Promise<void>,
): Promise<string> {
  if (kind === 'text') return text;
  if (kind === 'voice' && original) {
    return checkText(
      await askModel(context, memberId, (model, signal) =>
        model.transcribeSpeech(original, signal),
      ),
    );
  }

  async function readPage(page: Page, index: number): Promise<string> {
    if (hasOwnText(page) && !page.hasPicture) return page.text;
    const seen = await askModel(context, memberId, (model, signal) =>
      model.transcribePicture(page.picture, signal),
    ).catch(nullIfIllegible);
    await onPageSeen?.(index + 1, seen !== null);
    if (seen === null) return page.text;
    return hasOwnText(page) ? withPictureWords(page.text, seen) : seen;
  }

  const inTurn = limitConcurrency(PAGES_AT_ONCE);
  const readings = pages.map((page, index) => inTurn(readPage, page, index));
  const texts = await Promise.all(readings).finally(inTurn.clearQueue);
  const whole = texts.map((each) => each.trim()).join('\n\n');
  if (!whole.trim()) throw new Refusal('unreadablePhoto');
  return checkText(whole);
}
