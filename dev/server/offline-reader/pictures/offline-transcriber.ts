import type { Transcriber } from '@pencilled/server/model/transcriber';

export function createOfflineTranscriber(): Transcriber {
  return {};
}
