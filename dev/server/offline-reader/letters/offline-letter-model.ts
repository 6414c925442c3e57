import type { LetterModel } from '@pencilled/server/reading/letter-model';

export function createOfflineLetterModel(): LetterModel {
  return {};
}
