import type { ReactNode } from 'react';

import { DeviceCalendarTopic } from '@/components/device-calendar/DeviceCalendarTopic';

import { TopicPage } from './TopicPage';

export function CalendarTopic(): ReactNode {
  return (
    <TopicPage name="calendar">
      <DeviceCalendarTopic />
    </TopicPage>
  );
}
