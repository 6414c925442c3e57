export type Voice = object;

export const voice: Voice = {};
