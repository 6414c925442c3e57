import type { Member } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { handOverHousehold } from '@/stores/family';

interface Props {
  readonly member: Member;
  readonly onClose: () => void;
}

export function HandOverSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmWorkSheet
      title={t('account.handOver.question')}
      text={t('account.handOver.text', { name: member.displayName })}
      confirm={{ kind: 'primary', label: t('account.handOver.confirm') }}
      work={() => handOverHousehold(member.id)}
      onClose={onClose}
    />
  );
}
