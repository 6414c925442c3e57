import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from '@/services/device/calendar';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Dubai' }] }));
jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  CalendarAccessLevel: { OWNER: 'owner' },
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getSourcesAsync: jest.fn(),
  createCalendarAsync: jest.fn(),
  deleteCalendarAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  createEventAsync: jest.fn(),
}));

const HOME = {
  id: 'home',
  title: 'Home',
  allowsModifications: true,
  source: { id: 'cloud', name: 'iCloud' },
};
const OURS = { ...HOME, id: 'ours', title: 'Pencilled' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

/** What the system is handed for an entry on 14 May. */
async function written(known = {}) {
  const date = known.date ?? '2027-05-14';
  const entry = { title: 'Trip', place: '', notes: '', startTime: null, endTime: null };
  await calendar.add('ours', {
    ...entry,
    date,
    lastDate: date,
    timeZone: 'Europe/London',
    ...known,
  });
  return JSON.parse(JSON.stringify(Calendar.createEventAsync.mock.lastCall[1]));
}

test('on Android in Dubai an all-day entry lies between midnights in UTC', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await written({ timeZone: 'Asia/Dubai' })).toMatchObject({
    allDay: true,
    timeZone: 'UTC',
    startDate: '2027-05-14T00:00:00.000Z',
    endDate: '2027-05-15T00:00:00.000Z',
  });
});

test("on iOS an all-day entry follows the phone's own clock", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await written({ lastDate: '2027-05-15' })).toMatchObject({
    allDay: true,
    timeZone: 'Asia/Dubai',
    startDate: '2027-05-13T20:00:00.000Z',
    endDate: '2027-05-15T19:59:00.000Z',
  });
});

test.each([
  ['2027-03-23', '2027-03-23T17:00:00.000Z'],
  ['2027-03-30', '2027-03-30T16:00:00.000Z'],
])('17:00 in London on %s starts at %s', async (date, startDate) => {
  expect(await written({ date, startTime: '17:00' })).toMatchObject({
    startDate,
    timeZone: 'Europe/London',
  });
});

test('an entry with no end lasts an hour', async () => {
  expect((await written({ startTime: '09:00' })).endDate).toBe('2027-05-14T09:00:00.000Z');
});

test('the calendar of an earlier install is used again', async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([HOME, OURS]);

  expect(await calendar.open()).toBe('ours');
});

test('a hidden calendar is not opened, since Android lists it as empty', async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([{ ...OURS, isVisible: false }]);

  expect(await calendar.open()).toBeNull();
});

test.each([
  ['android', [HOME], { source: { isLocalAccount: true }, isVisible: true, isSynced: true }],
  ['ios', [HOME], { sourceId: 'cloud' }],
  ['ios', [], { sourceId: 'phone' }],
])('a new calendar on %s finds its home (%#)', async (platform, calendars, home) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Calendar.getCalendarsAsync.mockResolvedValue(calendars);
  Calendar.getSourcesAsync.mockResolvedValue([{ id: 'phone', type: 'local' }]);

  await calendar.open();

  expect(Calendar.createCalendarAsync.mock.lastCall[0]).toMatchObject({
    title: 'Pencilled',
    ...home,
  });
});

test('a missing place or note is read as empty', async () => {
  Calendar.getEventsAsync.mockResolvedValue([
    { id: '1', title: 'Trip', location: null, notes: null },
  ]);

  const found = await calendar.list('ours', { from: '2027-01-01', to: '2027-12-31' });

  expect(found).toEqual([{ id: '1', title: 'Trip', place: '', notes: '' }]);
});

test("erasing leaves the phone's other calendars alone", async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([HOME, OURS]);

  await calendar.erase();

  expect(Calendar.deleteCalendarAsync.mock.calls).toEqual([['ours']]);
});

test('a denied permission is answered with no', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  expect(await calendar.askPermission()).toBe(false);
});
