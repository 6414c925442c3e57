import { wallClockAt } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useWallClock } from '@/hooks/use-days';
import { services } from '@/services/device/services';
import { useClock } from '@/stores/clock-store';

/** Shown while the phone's clock differs from the household's, whose times the calendar keeps. */
export function ZoneNotice(): ReactNode {
  const { t } = useTranslation();
  const { time } = useWallClock();
  const phoneTime = useClock(({ now }) => wallClockAt(now, services().phone.timeZone()).time);
  if (phoneTime === time) return null;

  return (
    <Block>
      <Banner icon="earth" text={t('calendar.today.otherZone', { time })} />
    </Block>
  );
}
