import { access } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Transcriber } from '@pencilled/server/model/transcriber';
import { Refusal } from '@pencilled/server/refusal';
import Tesseract from 'tesseract.js';

interface LanguageData {
  readonly code: string;
  readonly langPath: string;
  readonly gzip: boolean;
}

/** Out of 100. Below it the words are guesses, as for a page on its side or another alphabet. */
const LEAST_CONFIDENCE = 60;
/** Sauvola's method judges each part of a page by its own light, so a shadow hides nothing. */
const LOCAL_THRESHOLD = '2';

/** English comes from npm. Russian is to be had only from a Tesseract installation. */
async function findLanguageData(): Promise<LanguageData> {
  const folder = process.env.TESSDATA_PREFIX;
  if (!folder) return createRequire(import.meta.url)('@tesseract.js-data/eng');

  const codes = ['eng', 'rus'];
  // Tesseract.js waits for ever for a missing file.
  await Promise.all(codes.map((code) => access(path.join(folder, `${code}.traineddata`))));
  return { code: codes.join('+'), langPath: folder, gzip: false };
}

/** Each picture gets a thread of its own, so none is left to keep the process alive. */
async function recognise(picture: Buffer): Promise<Tesseract.Page> {
  const { code, ...data } = await findLanguageData();
  const reader = await Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    ...data,
    cacheMethod: 'none',
    // A failure also rejects its call. With no handler it would end the process.
    errorHandler: () => undefined,
  });
  try {
    await reader.setParameters({ thresholding_method: LOCAL_THRESHOLD, user_defined_dpi: '200' });
    return (await reader.recognize(picture, { rotateAuto: true })).data;
  } finally {
    await reader.terminate();
  }
}

export function createOfflineTranscriber(): Transcriber {
  return {
    async transcribePicture(picture) {
      const { text, confidence } = await recognise(picture);
      if (text.trim() && confidence < LEAST_CONFIDENCE) throw new Refusal('unreadablePhoto');
      return text;
    },
    transcribeSpeech: () => Promise.reject(new Refusal('cannotHear')),
  };
}
