import { credentialsSchema } from '@pencilled/core/accounts';
import { formatDay } from '@pencilled/core/day-words';
import { addDays, wallClockAt } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';

import { api } from '@/services/api';
import { changePreferences } from '@/stores/preferences-store';
import { signIn, wipePhone } from '@/stores/session-store';

import { DEMO_LOGINS } from '../../demo-logins';
import type { BillingStandIn } from '../stand-ins/billing';
import type { StandIns } from '../stand-ins/stand-ins';

export interface PanelAction {
  readonly label: string;
  run(): Promise<unknown>;
}

async function switchTo(code: string, language: Language): Promise<void> {
  const request = { code, deviceName: 'Dev panel' };
  const credentials = await api.post('/sign-in/recovery', credentialsSchema, request);
  await wipePhone();
  await changePreferences({ language });
  await signIn(credentials);
}

export function memberActions(language: Language): PanelAction[] {
  return Object.values(DEMO_LOGINS[language]).map(({ name, code }) => ({
    label: name,
    run: () => switchTo(code, language),
  }));
}

async function shareSampleLetter(
  { phone, shareSheet }: StandIns,
  language: Language,
): Promise<void> {
  const today = wallClockAt(phone.now(), phone.timeZone()).day;
  const inDays = (count: number): string =>
    formatDay(addDays(today, count), 'dayAndMonth', language);
  const letters = {
    en: `Dear parents,\n\nThe Year 3 concert is on ${inDays(9)} at 6pm in the main hall. Please return the reply slip by ${inDays(4)}.`,
    ru: `Уважаемые родители!\n\nКонцерт 2А класса состоится ${inDays(9)} в 18:00 в актовом зале. Просим сдать деньги на костюмы до ${inDays(4)}.`,
  };
  await shareSheet.share({ text: letters[language] });
}

export function phoneActions(standIns: StandIns): PanelAction[] {
  const { appEvents } = standIns;
  const isConnected = appEvents.isConnected();

  async function leaveAndReturn(): Promise<void> {
    await appEvents.setAppState('background');
    await appEvents.setAppState('active');
  }

  return [
    { label: 'Share an English letter', run: () => shareSampleLetter(standIns, 'en') },
    { label: 'Share a Russian letter', run: () => shareSampleLetter(standIns, 'ru') },
    { label: 'Leave the app and return', run: leaveAndReturn },
    {
      label: isConnected ? 'Go offline' : 'Go online',
      run: () => appEvents.setConnected(!isConnected),
    },
  ];
}

export function subscriptionActions(billing: BillingStandIn): PanelAction[] {
  return [
    { label: 'Expire', run: () => billing.setStatus('expired') },
    { label: 'Renew', run: () => billing.setStatus('active') },
  ];
}
