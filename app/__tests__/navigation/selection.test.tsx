import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { addEvent } from '../calendar/steps';
import { leaveAndReturn, say } from '../chat/steps';
import { receiveLetter } from '../inbox/steps';
import { NARROW, openApp, resize, restartApp, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, tap } from '../support/user';

const addJudo = (parent) => addEvent(parent, { title: 'Judo', note: 'White belt' });

/** `shows` is text that only the selected record's page holds. */
const SECTIONS = [
  { section: 'Today', arrange: addJudo, select: () => tap(/^Judo/), shows: 'White belt' },
  { section: 'Week', arrange: addJudo, select: () => tap(/^Judo/), shows: 'White belt' },
  { section: 'Inbox', arrange: receiveLetter, select: () => tap(/You · 09:00/), shows: 'Reject' },
  {
    section: 'Assistant',
    arrange: addJudo,
    async select() {
      await say('When is judo?');
      await tap(/Judo/, 'link');
    },
    shows: 'White belt',
  },
  {
    section: 'Documents',
    needsUnlock: true,
    arrange: (parent) =>
      parent.unlocked.put(`/documents/${randomUUID()}`, {
        memberId: parent.id,
        type: 'passport',
        title: '',
        number: '533812476',
        country: 'Utopia',
        expiresOn: '2030-09-02',
      }),
    select: () => tap(/Passport/),
    shows: 'Renew',
  },
  {
    section: 'Trips',
    arrange: (parent) =>
      parent.put(`/trips/${randomUUID()}`, {
        destination: 'Lisbon',
        startDate: '2026-07-24',
        endDate: '2026-08-07',
        travellerIds: [parent.id],
      }),
    select: () => tap(/Lisbon/),
    shows: /for information/,
  },
  { section: 'Family', select: () => tap(/Leo/), shows: /Лев/ },
  {
    section: 'Private',
    needsUnlock: true,
    arrange: (parent) =>
      parent.unlocked.put(`/private/messages/${randomUUID()}`, { text: 'A present for Tom' }),
    select: () => tap('Chat', 'tab'),
    shows: 'A present for Tom',
  },
  { section: 'Settings', select: () => tap(/Language and theme/), shows: 'Dark' },
];

describe.each(SECTIONS)(
  "$section's selection",
  ({ section, arrange, select, shows, needsUnlock }) => {
    async function openWithSelection() {
      const { parent } = await createFamily();
      await arrange?.(parent);
      const device = await openApp(parent);
      await openSection(section);
      if (needsUnlock) await tap('Unlock');
      await select();
      await screen.findByText(shows);
      return device;
    }

    test('survives unfolding', async () => {
      await openWithSelection();

      resize(WIDE);

      expect(screen.getByText(shows)).toBeVisible();
    });

    test('survives folding again', async () => {
      await openWithSelection();
      resize(WIDE);

      resize(NARROW);

      expect(screen.getByText(shows)).toBeVisible();
    });

    test('survives a visit to another section', async () => {
      await openWithSelection();
      await openSection('More');

      await openSection(section);

      expect(await screen.findByText(shows)).toBeVisible();
    });

    test.each([
      ['a lock', leaveAndReturn],
      ['a restart', restartApp],
    ])('survives %s', async (_name, interrupt) => {
      const device = await openWithSelection();

      await interrupt(device);
      if (needsUnlock) await tap('Unlock');

      expect(await screen.findByText(shows)).toBeVisible();
    });
  },
);
