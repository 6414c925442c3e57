// @ts-check
// Runs in a thread of its own, since PDFium blocks the one it is on. It is JavaScript because Node
// loads a thread's file itself, with no compiler in between.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { PDFiumLibrary } from '@hyzyla/pdfium';

/** @import { PdfMessage, PdfTask } from './pdf' */

/**
 * @param {PdfTask} task
 * @returns {AsyncGenerator<PdfMessage>}
 */
async function* drawPages({ bytes, longestSide }) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  yield { kind: 'opened', pageCount: document.getPageCount() };

  for (const page of document.pages()) {
    // Drawing a page closes it, so what it holds comes first.
    const text = page.getText();
    // A form is a group of objects, and PDFium's wrapper cannot look inside one.
    const hasPicture = [...page.objects()].some(({ type }) => type === 'image' || type === 'form');
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = longestSide / Math.max(originalWidth, originalHeight);
    const { data, width, height } = await page.render({ scale, render: 'bitmap' });
    yield { kind: 'page', text, hasPicture, pixels: data, width, height };
  }
  yield { kind: 'finished' };
}

if (!parentPort) throw new Error('This file runs only as a worker thread');
for await (const message of drawPages(workerData)) {
  // A page's pixels are handed over, which spares two copies of some ten megabytes.
  const pixels = message.kind === 'page' && message.pixels.buffer;
  parentPort.postMessage(message, pixels instanceof ArrayBuffer ? [pixels] : []);
  // Waiting to be asked for the next page keeps all but two out of memory.
  await once(parentPort, 'message');
}
