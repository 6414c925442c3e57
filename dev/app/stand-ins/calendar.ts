export type CalendarStandIn = object;

export const createCalendarStandIn = (): CalendarStandIn => ({});
