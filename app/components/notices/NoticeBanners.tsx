import { wallClockAt } from '@pencilled/core/days';
import { isSignInNotice } from '@pencilled/core/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useFormatDay } from '@/hooks/use-days';
import { useSnapshot } from '@/hooks/use-snapshot';
import { allowNotices, dismissBanner, useNotices } from '@/stores/notices-store';

const PERMISSION_BANNER = 'permission';

/** Asks for permission once there is something to notify of, and tells of a new sign-in. */
export function NoticeBanners(): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const timeZone = useSnapshot(({ household }) => household.timeZone);
  const { permission, notices, dismissed } = useNotices();

  const signIn = notices.filter(isSignInNotice).find(({ key }) => !dismissed.includes(key));
  if (signIn) {
    const { day, time } = wallClockAt(new Date(signIn.at), timeZone);
    const text = t('settings.notices.signIn', { day: formatDay(day, 'dayAndMonth'), time });
    const dismiss = {
      label: t('settings.gate.understood'),
      onPress: () => dismissBanner(signIn.key),
    };
    return (
      <Block>
        <Banner tone="warning" icon="cellphone-key" text={text} actions={[dismiss]} />
      </Block>
    );
  }

  const matters = notices.length > 0 && !dismissed.includes(PERMISSION_BANNER);
  if (permission !== 'unasked' || !matters) return null;
  const actions = [
    { label: t('common.notNow'), onPress: () => dismissBanner(PERMISSION_BANNER) },
    { label: t('settings.notices.allow'), onPress: allowNotices },
  ];
  return (
    <Block>
      <Banner icon="bell-outline" text={t('settings.notices.unasked')} actions={actions} />
    </Block>
  );
}
