import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

import { MAX_PDF_PAGES } from '@pencilled/core/limits';
import limitConcurrency from 'p-limit';

import { PDF_THREAD_FILE } from '../paths';
import { Refusal } from '../refusal';
import { type Bitmap, encodeBitmap } from './pictures';
import type { Page } from './upload';

export interface PdfTask {
  readonly bytes: Uint8Array;
  readonly longestSide: number;
}

export type PdfMessage =
  | { readonly kind: 'opened'; readonly pageCount: number }
  | ({ readonly kind: 'page' } & Omit<Page, 'picture'> & Bitmap)
  | { readonly kind: 'finished' };

/** About 170 dots an inch on A4: enough to read small print. */
const PAGE_PIXELS = 2_000;
const DEADLINE_MS = 45_000;

/** Each thread holds PDFium and a whole document in memory. */
const inTurn = limitConcurrency(2);

async function collectPages(thread: Worker): Promise<Page[]> {
  const pages: Page[] = [];
  for await (const values of on(thread, 'message', { signal: AbortSignal.timeout(DEADLINE_MS) })) {
    const message: PdfMessage = values[0];
    if (message.kind === 'finished') break;
    thread.postMessage('next');
    if (message.kind === 'page') {
      const { text, hasPicture } = message;
      pages.push({ text, hasPicture, picture: await encodeBitmap(message) });
    } else if (message.pageCount > MAX_PDF_PAGES) {
      throw new Refusal('tooManyPages');
    }
  }
  if (pages.length === 0) throw new Refusal('brokenPdf');
  return pages;
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // PDFium's wrapper tells its failures apart only by their messages.
  const isLocked = error instanceof Error && /password|security/i.test(error.message);
  return new Refusal(isLocked ? 'lockedPdf' : 'brokenPdf');
}

/** Each page as a picture, with the text that the PDF holds for it. */
export function readPdf(bytes: Uint8Array): Promise<Page[]> {
  return inTurn(async () => {
    const task: PdfTask = { bytes, longestSide: PAGE_PIXELS };
    const thread = new Worker(PDF_THREAD_FILE, { workerData: task, execArgv: [] });
    try {
      return await collectPages(thread);
    } catch (error) {
      throw toRefusal(error);
    } finally {
      // A thread that fails on its way out has nothing left to say.
      await thread.on('error', () => undefined).terminate();
    }
  });
}
