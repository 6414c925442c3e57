/** Files as people send them, made afresh so that a test shows what each one says. */
import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';

/** A sheet of paper with some lines printed on it. */
export function paperWith(lines) {
  const print = lines.map((line, row) => `<text x="80" y="${140 + row * 70}">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="700"
    font-family="sans-serif" font-size="36"><rect width="1000" height="700" fill="white"/>${print.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

export async function photoOf(...lines) {
  const content = await paperWith(lines).jpeg().toBuffer();
  return { name: 'letter.jpg', mimeType: 'image/jpeg', content };
}

async function toFile(document) {
  const content = Buffer.from(await document.save({ useObjectStreams: false }));
  return { name: 'letter.pdf', mimeType: 'application/pdf', content };
}

/** Each page is some typed text, a photo that stands for a scan, or a list of both. */
export async function pdfOf(...pages) {
  const document = await PDFDocument.create();
  for (const contents of pages) {
    const page = document.addPage([600, 420]);
    for (const given of [contents].flat()) {
      if (typeof given === 'string') page.drawText(given, { x: 40, y: 360, size: 14 });
      else page.drawImage(await document.embedJpg(new Uint8Array(given.content)), page.getSize());
    }
  }
  return toFile(document);
}

/** It asks for a password, and the empty one does not fit. */
export async function lockedPdf() {
  const document = await PDFDocument.create();
  document.addPage();
  const hash = PDFHexString.of('ab'.repeat(32));
  const { context } = document;
  const lock = context.obj({ Filter: 'Standard', V: 1, R: 2, P: -44, O: hash, U: hash });
  context.trailerInfo.Encrypt = context.register(lock);
  return toFile(document);
}

/** The start of an MP4 sound file. An iPhone marks it "M4A ", and Android "mp42". */
export function recording(brand = 'M4A ') {
  const content = Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0isommp42`);
  return { name: 'note.m4a', mimeType: 'audio/mp4', content };
}

/** The specimen of ICAO Doc 9303, as a model would transcribe it. */
export const PASSPORT_TEXT = `PASSPORT
P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<
L898902C36UTO7408122F1204159ZE184226B<<<<<10`;
