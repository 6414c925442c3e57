import type { AdultRole } from '@pencilled/core/members';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { MenuSheet } from '@/components/ui/MenuSheet';

import { ChildSheet } from './ChildSheet';
import { ContactSheet } from './ContactSheet';
import { InviteSheet } from './InviteSheet';
import { RoleField } from './RoleField';

const ADDITIONS = [
  { name: 'child', icon: 'human-child' },
  { name: 'adult', icon: 'email-plus-outline' },
  { name: 'contact', icon: 'phone-plus-outline' },
] as const;

type OpenSheet = 'menu' | (typeof ADDITIONS)[number]['name'];

/** No role is chosen at first, so nobody is made a parent by a slip. */
function InviteAdultSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [role, setRole] = useState<AdultRole>();

  return (
    <InviteSheet
      title={t('family.add.adult.title')}
      text={t('family.invite.chooseRole')}
      invite={role && { role }}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
    </InviteSheet>
  );
}

export function AddToFamily(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<OpenSheet>();
  const close = (): void => setOpen(undefined);

  const items = ADDITIONS.map(({ name, icon }) => ({
    icon,
    title: t(`family.add.${name}.title`),
    subtitle: t(`family.add.${name}.text`),
    onPress: () => setOpen(name),
  }));

  return (
    <>
      <AddButton label={t('family.add.title')} onPress={() => setOpen('menu')} />
      {open === 'menu' && <MenuSheet title={t('family.add.title')} items={items} onClose={close} />}
      {open === 'child' && <ChildSheet onClose={close} />}
      {open === 'adult' && <InviteAdultSheet onClose={close} />}
      {open === 'contact' && <ContactSheet onClose={close} />}
    </>
  );
}
