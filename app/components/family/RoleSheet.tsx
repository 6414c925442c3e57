import { adultRoleSchema, type Member } from '@pencilled/core/members';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { changeRole } from '@/stores/family';

import { RoleField } from './RoleField';

interface Props {
  readonly adult: Member;
  readonly onClose: () => void;
}

export function RoleSheet({ adult, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [role, setRole] = useState(adultRoleSchema.parse(adult.role));

  return (
    <ConfirmWorkSheet
      title={t('family.role.title', { name: adult.displayName })}
      text={t('family.role.text')}
      confirm={{ kind: 'primary', label: t('common.save'), disabled: role === adult.role }}
      work={() => changeRole(adult.id, role)}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
    </ConfirmWorkSheet>
  );
}
