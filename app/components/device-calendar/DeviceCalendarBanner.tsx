import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import {
  linkDeviceCalendar,
  unlinkDeviceCalendar,
  useDeviceCalendar,
} from '@/stores/device-calendar-store';
import { showFailure } from '@/stores/toast-store';

import { DeviceCalendarObstacle } from './DeviceCalendarObstacle';

/** Offers the link to whoever is not about to be asked by an approval. It brings its own margins. */
export function DeviceCalendarBanner(): ReactNode {
  const { t } = useTranslation();
  const isUnasked = useDeviceCalendar(({ choice }) => choice === 'unasked');
  const hasEvents = useSnapshot(({ events }) => events.length > 0);
  const hasCards = useSnapshot(({ proposals }) => proposals.length > 0);
  const isAboutToApprove = useCan('decideProposals') && hasCards;

  if (!isUnasked) return <DeviceCalendarObstacle />;
  if (!hasEvents || isAboutToApprove) return null;
  return (
    <Block>
      <Banner
        icon="calendar-sync"
        text={t('sync.deviceCalendar.offer')}
        actions={[
          {
            kind: 'quiet',
            label: t('sync.deviceCalendar.decline'),
            onPress: () => unlinkDeviceCalendar().catch(showFailure),
          },
          {
            label: t('sync.deviceCalendar.link'),
            onPress: () => linkDeviceCalendar().catch(showFailure),
          },
        ]}
      />
    </Block>
  );
}
