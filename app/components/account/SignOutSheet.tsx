import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { Pending } from '@/components/ui/Pending';
import { Sheet } from '@/components/ui/Sheet';
import { useDevices } from '@/hooks/use-devices';
import { useUnsentCount } from '@/hooks/use-outbox';
import { useSnapshot } from '@/hooks/use-snapshot';
import { markRecoveryCodeSaved, signOut } from '@/stores/account';
import { useUploads } from '@/stores/uploads-store';

import { RecoverySheet } from './RecoverySheet';

function UnsentWarning(): ReactNode {
  const { t } = useTranslation();
  const count = useUnsentCount() + useUploads(({ letters }) => letters.length);

  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      text={t('account.signOut.unsent', { count })}
    />
  );
}

export function SignOutSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices();
  const hasSavedCode = useSnapshot(({ me }) => me.hasSavedRecoveryCode);
  const frame = { title: t('account.signOut.question'), onClose };

  if (!devices.data) {
    return (
      <Sheet {...frame}>
        <UnsentWarning />
        <Pending query={devices} />
      </Sheet>
    );
  }

  // Another device in the list may be one that was lost or wiped.
  if (hasSavedCode && devices.data.some(({ isThisOne }) => !isThisOne)) {
    return (
      <ConfirmWorkSheet
        {...frame}
        text={t('account.signOut.text')}
        confirm={{ label: t('account.signOut.confirm') }}
        work={signOut}
      >
        <UnsentWarning />
      </ConfirmWorkSheet>
    );
  }

  return (
    <RecoverySheet
      {...frame}
      text={t('account.signOut.codeFirst')}
      savedLabel={t('account.signOut.savedAndConfirm')}
      onSaved={(code) => markRecoveryCodeSaved(code).then(signOut)}
    >
      <UnsentWarning />
    </RecoverySheet>
  );
}
