export type BackgroundSyncStandIn = object;

export const createBackgroundSyncStandIn = (): BackgroundSyncStandIn => ({});
