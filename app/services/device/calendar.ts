export type DeviceCalendar = object;

export const calendar: DeviceCalendar = {};
