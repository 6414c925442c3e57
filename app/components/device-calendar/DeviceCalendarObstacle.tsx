import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { services } from '@/services/device/services';
import {
  unlinkDeviceCalendar,
  updateDeviceCalendar,
  useDeviceCalendar,
} from '@/stores/device-calendar-store';
import { showFailure } from '@/stores/toast-store';

/** Says why a linked calendar is not kept in step, and offers the way to mend it. */
export function DeviceCalendarObstacle(): ReactNode {
  const { t } = useTranslation();
  const obstacle = useDeviceCalendar((state) => state.obstacle);
  if (!obstacle) return null;

  const giveUp = {
    label: t('common.notNow'),
    onPress: () => unlinkDeviceCalendar().catch(showFailure),
  };
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => services().system.openSettings().catch(showFailure),
  };
  const retry = { label: t('common.retry'), onPress: updateDeviceCalendar };

  return (
    <Block>
      <Banner
        tone="warning"
        icon="calendar-alert"
        text={t(`sync.deviceCalendar.obstacles.${obstacle}`)}
        actions={obstacle === 'denied' ? [{ ...giveUp, kind: 'quiet' }, openSettings] : [retry]}
      />
    </Block>
  );
}
