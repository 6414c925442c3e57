export type Files = object;

export const files: Files = {};
