export type NotificationsStandIn = object;

export const createNotificationsStandIn = (): NotificationsStandIn => ({});
