import { useTranslation } from 'react-i18next';

import type { en } from '@/locales/en';
import { useDeviceCalendar } from '@/stores/device-calendar-store';
import { useNotices } from '@/stores/notices-store';
import { usePreferences } from '@/stores/preferences-store';
import { joinDetails } from '@/utils/names';

import { useLanguage } from './use-days';
import { useSnapshot } from './use-snapshot';
import { useSubscription } from './use-subscription';

export type TopicName = keyof typeof en.settings.topics;

/** How each topic of Settings stands, in a line, so that most need not be opened. */
export function useTopicSummaries(): Record<TopicName, string> {
  const { t } = useTranslation();
  const language = useLanguage();
  const me = useSnapshot((snapshot) => snapshot.me);
  const theme = usePreferences((preferences) => preferences.theme);
  const mayNotify = useNotices(({ permission }) => permission === 'granted');
  const isLinked = useDeviceCalendar(({ choice, obstacle }) => choice === 'linked' && !obstacle);
  const { isActive, lastDay } = useSubscription();

  const briefs = joinDetails(
    me.wantsMorningBrief && t('settings.summaries.mornings'),
    me.wantsWeeklyReview && t('settings.summaries.sundays'),
  );
  return {
    household: t('settings.summaries.household'),
    assistant: t(`settings.summaries.${me.assistantBlock ?? 'assistantOn'}`),
    subscription: t(`settings.summaries.${isActive ? 'active' : 'ended'}`, { day: lastDay }),
    notices: mayNotify
      ? briefs || t('settings.summaries.noBriefs')
      : t('settings.summaries.silent'),
    appearance: joinDetails(t(`settings.languages.${language}`), t(`settings.themes.${theme}`)),
    calendar: t(`settings.summaries.${isLinked ? 'linked' : 'unlinked'}`),
    recovery: t(`settings.summaries.${me.hasSavedRecoveryCode ? 'codeSaved' : 'codeUnsaved'}`),
    export: t('settings.summaries.export'),
    privacy: t('settings.summaries.privacy'),
    leaving: t('settings.summaries.leaving'),
  };
}
