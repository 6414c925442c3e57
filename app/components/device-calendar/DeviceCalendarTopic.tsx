import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import {
  linkDeviceCalendar,
  unlinkDeviceCalendar,
  useDeviceCalendar,
} from '@/stores/device-calendar-store';
import { showFailure } from '@/stores/toast-store';

import { DeviceCalendarObstacle } from './DeviceCalendarObstacle';

/** The rows of the Settings topic. */
export function DeviceCalendarTopic(): ReactNode {
  const { t } = useTranslation();
  const isLinked = useDeviceCalendar(({ choice }) => choice === 'linked');
  const [isAsking, setIsAsking] = useState(false);
  const linking = useMutation({ mutationFn: linkDeviceCalendar, onError: showFailure });

  return (
    <>
      <SwitchRow
        title={t('sync.deviceCalendar.switch')}
        subtitle={t(`sync.deviceCalendar.${linking.isPending ? 'copying' : 'range'}`)}
        value={isLinked}
        onChange={(wantsLink) => (wantsLink ? linking.mutate() : setIsAsking(true))}
      />
      <DeviceCalendarObstacle />
      <Block>
        <Text variant="secondary" tone="muted">
          {t('sync.deviceCalendar.explanation')}
        </Text>
      </Block>
      {isAsking && (
        <ConfirmWorkSheet
          title={t('sync.deviceCalendar.unlinkTitle')}
          text={t('sync.deviceCalendar.unlinkText')}
          confirm={{ label: t('sync.deviceCalendar.unlink') }}
          work={unlinkDeviceCalendar}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
