const SAMPLES_PER_SECOND = 8_000;
const PITCHES = [523, 659, 784];
const SAMPLE_COUNT = SAMPLES_PER_SECOND * PITCHES.length;

function letters(text: string): number[] {
  return [...text].map((letter) => letter.charCodeAt(0));
}

function littleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >> (8 * index)) & 0xff);
}

function sampleAt(index: number): number {
  const seconds = index / SAMPLES_PER_SECOND;
  const pitch = PITCHES[Math.floor(seconds)] ?? 0;
  const fade = 1 - (seconds % 1);
  return 128 + 40 * fade * Math.sin(2 * Math.PI * pitch * seconds);
}

/** Three notes of a second each, as a mono 8-bit WAV file. It stands in for a voice note. */
export function chime(): Uint8Array<ArrayBuffer> {
  const header = [
    [letters('RIFF'), littleEndian(36 + SAMPLE_COUNT, 4), letters('WAVE')],
    [letters('fmt '), littleEndian(16, 4), littleEndian(1, 2), littleEndian(1, 2)],
    [littleEndian(SAMPLES_PER_SECOND, 4), littleEndian(SAMPLES_PER_SECOND, 4)],
    [littleEndian(1, 2), littleEndian(8, 2), letters('data'), littleEndian(SAMPLE_COUNT, 4)],
  ];
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => sampleAt(index));
  return Uint8Array.from(header.flat(2).concat(samples));
}
