export type ShareSheet = object;

export const shareSheet: ShareSheet = {};
