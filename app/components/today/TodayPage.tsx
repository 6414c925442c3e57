import type { EventFields } from '@pencilled/core/events';
import type { ReactNode } from 'react';

import { RecoveryReminder } from '@/components/account/RecoveryReminder';
import { DayList } from '@/components/calendar/DayList';
import { WaitingCardsTeaser } from '@/components/cards/WaitingCardsTeaser';
import { DeviceCalendarBanner } from '@/components/device-calendar/DeviceCalendarBanner';
import { SubscriptionBanner } from '@/components/gate/SubscriptionBanner';
import { BriefRows } from '@/components/notices/BriefRows';
import { NoticeBanners } from '@/components/notices/NoticeBanners';
import { SharedReminders } from '@/components/reminders/SharedReminders';
import { Pending } from '@/components/ui/Pending';
import { ExpiringSoon } from '@/components/vault/ExpiringSoon';
import { useToday } from '@/hooks/use-days';
import { useSchedule } from '@/hooks/use-schedule';

import { DayHeading } from './DayHeading';
import { FirstLetterHint } from './FirstLetterHint';
import { ZoneNotice } from './ZoneNotice';

/** The day's events come first. Each part after them draws only when it has something to say. */
export function TodayPage({
  passes,
}: {
  readonly passes: (event: EventFields) => boolean;
}): ReactNode {
  const today = useToday();
  const schedule = useSchedule({ from: today, to: today }, passes);
  if (!schedule.query.events) return <Pending query={schedule.query} />;

  return (
    <DayList
      schedule={schedule}
      day={today}
      rowsInView={10}
      header={
        <>
          <DayHeading day={today} />
          <ZoneNotice />
        </>
      }
      footer={
        <>
          <WaitingCardsTeaser />
          <FirstLetterHint />
          <RecoveryReminder />
          <SubscriptionBanner />
          <SharedReminders />
          <ExpiringSoon />
          <BriefRows />
          <NoticeBanners />
          <DeviceCalendarBanner />
        </>
      }
    />
  );
}
