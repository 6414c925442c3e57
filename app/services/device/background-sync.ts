export type BackgroundSync = object;

export const backgroundSync: BackgroundSync = {};
