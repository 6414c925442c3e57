import type { CalendarEvent } from '@pencilled/core/events';
import { startDaysIn } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useSnapshot } from '@/hooks/use-snapshot';
import { linkDeviceCalendar, useDeviceCalendar } from '@/stores/device-calendar-store';
import { useHousehold } from '@/stores/household-store';
import { showFailure } from '@/stores/toast-store';

import { DeviceCalendarObstacle } from './DeviceCalendarObstacle';

/** A ruled row that says whether an event is on this phone's own calendar, and if not, why. */
export function DeviceCalendarNote({ event }: { readonly event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const { choice, obstacle } = useDeviceCalendar();
  const window = useSnapshot((snapshot) => snapshot.window);
  const isSynced = useHousehold(({ served }) => served?.events.some(({ id }) => id === event.id));
  const missing = { icon: 'calendar-remove', title: t('sync.deviceCalendar.notOn') } as const;

  if (choice !== 'linked') {
    const link = (): void => void linkDeviceCalendar().catch(showFailure);
    return <Row {...missing} subtitle={t('sync.deviceCalendar.tapToLink')} onPress={link} />;
  }
  if (obstacle) {
    return (
      <>
        <Row {...missing} />
        <DeviceCalendarObstacle />
      </>
    );
  }
  if (startDaysIn(event, window).length === 0) {
    return <Row {...missing} subtitle={t('sync.deviceCalendar.range')} />;
  }
  if (!isSynced) return <Row {...missing} subtitle={t('sync.deviceCalendar.afterSync')} />;
  return <Row icon="calendar-check" title={t('sync.deviceCalendar.on')} />;
}
