export type LetterModel = object;
