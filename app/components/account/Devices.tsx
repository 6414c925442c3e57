import type { Device } from '@pencilled/core/accounts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Pending';
import { Row } from '@/components/ui/Row';
import { useDevices } from '@/hooks/use-devices';
import { useFormatInstant } from '@/hooks/use-format-instant';
import { signOutDevice } from '@/stores/account';

function DeviceRow({ device }: { readonly device: Device }): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const [isAsking, setIsAsking] = useState(false);
  const name = device.deviceName;

  const trailing = device.isThisOne ? (
    <Badge tone="accent" label={t('account.devices.thisOne')} />
  ) : (
    <IconButton
      icon="logout"
      label={t('account.devices.signOut', { name })}
      onPress={() => setIsAsking(true)}
    />
  );

  return (
    <>
      <Row
        icon="cellphone"
        title={name}
        subtitle={t('account.devices.since', { day: formatInstant(device.createdAt, 'date') })}
        trailing={trailing}
      />
      {isAsking && (
        <ConfirmWorkSheet
          title={t('account.devices.signOutTitle', { name })}
          text={t('account.devices.signOutText')}
          confirm={{ label: t('account.signOut.confirm') }}
          work={() => signOutDevice(device.id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function Devices(): ReactNode {
  const query = useDevices();
  if (!query.data) return <Pending query={query} />;
  return query.data.map((device) => <DeviceRow key={device.id} device={device} />);
}
