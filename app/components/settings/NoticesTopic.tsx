import { MORNING_BRIEF_TIME, WEEKLY_REVIEW_TIME } from '@pencilled/core/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useSubscription } from '@/hooks/use-subscription';
import { services } from '@/services/device/services';
import { chooseBriefs } from '@/stores/household-settings';
import { allowNotices, useNotices } from '@/stores/notices-store';
import { showFailure } from '@/stores/toast-store';

import { SavedSwitch } from './SavedSwitch';
import { TopicPage } from './TopicPage';

const OTHER_NOTICES = [
  { name: 'reminders', icon: 'bell-outline', action: 'usePrivateSpace' },
  { name: 'changes', icon: 'calendar-edit', action: 'readSchedule' },
  { name: 'cards', icon: 'note-outline', action: 'decideProposals' },
  { name: 'expiries', icon: 'passport', action: 'readDocuments' },
] as const;

export function NoticesTopic(): ReactNode {
  const { t } = useTranslation();
  const me = useSnapshot((snapshot) => snapshot.me);
  const permission = useNotices((notices) => notices.permission);
  const { isActive } = useSubscription();
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => services().system.openSettings().catch(showFailure),
  };
  const allow = { label: t('settings.notices.allow'), onPress: allowNotices };

  return (
    <TopicPage name="notices">
      {permission !== 'granted' && (
        <Block>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            text={t(`settings.notices.${permission}`)}
            actions={[permission === 'denied' ? openSettings : allow]}
          />
        </Block>
      )}
      <SavedSwitch
        title={t('settings.briefs.morning.title')}
        subtitle={t('settings.briefs.morning.when', { time: MORNING_BRIEF_TIME })}
        value={me.wantsMorningBrief}
        save={(wantsMorningBrief) => chooseBriefs({ wantsMorningBrief })}
      />
      <SavedSwitch
        title={t('settings.briefs.week.title')}
        subtitle={t('settings.briefs.week.when', { time: WEEKLY_REVIEW_TIME })}
        value={me.wantsWeeklyReview}
        save={(wantsWeeklyReview) => chooseBriefs({ wantsWeeklyReview })}
      />
      {!isActive && (
        <Block>
          <Banner tone="warning" icon="pause-circle-outline" text={t('settings.briefs.paused')} />
        </Block>
      )}
      <SectionLabel label={t('settings.notices.others')} />
      {OTHER_NOTICES.filter(({ action }) => me.can.includes(action)).map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`settings.notices.${name}.title`)}
          subtitle={t(`settings.notices.${name}.text`)}
        />
      ))}
      <Block>
        <Text variant="secondary" tone="muted">
          {t('settings.notices.limit')}
        </Text>
        {Platform.OS === 'android' && permission === 'granted' && (
          <Banner icon="alarm" text={t('settings.notices.exactTime')} actions={[openSettings]} />
        )}
      </Block>
    </TopicPage>
  );
}
