import { isChild, isParent, type Member } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSheet } from '@/components/account/DeletionSheet';
import { HandOverSheet } from '@/components/account/HandOverSheet';
import { Banner } from '@/components/ui/Banner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SheetRow } from '@/components/ui/SheetRow';
import { usePossibleOwners } from '@/hooks/use-family';
import { useSnapshot } from '@/hooks/use-snapshot';
import { removeMember } from '@/stores/family';

import { ChildCodeSheet } from './ChildCodeSheet';
import { ChildLogins } from './ChildLogins';
import { InviteSheet } from './InviteSheet';
import { RoleSheet } from './RoleSheet';

function ChildAccess({ child }: { readonly child: Member }): ReactNode {
  const { t } = useTranslation();
  const name = child.displayName;

  function wayIn(close: () => void): ReactNode {
    if (child.isUnder16) return <ChildCodeSheet child={child} onClose={close} />;
    return (
      <InviteSheet
        title={t('family.invite.for.child', { name })}
        text={t('family.invite.olderChild')}
        invite={{ role: 'child', memberId: child.id }}
        onClose={close}
      />
    );
  }

  return (
    <>
      <SheetRow
        icon="cellphone-key"
        title={t('family.access.signIn')}
        subtitle={t(child.isUnder16 ? 'family.access.byChildCode' : 'family.access.byInvite')}
        sheet={wayIn}
      />
      <ChildLogins child={child} />
    </>
  );
}

function AdultAccess({ adult }: { readonly adult: Member }): ReactNode {
  const { t } = useTranslation();
  const mayOwn = usePossibleOwners().some(({ id }) => id === adult.id);

  return (
    <>
      <SheetRow
        icon="account-switch-outline"
        title={t('family.role.change')}
        sheet={(close) => <RoleSheet adult={adult} onClose={close} />}
      />
      {mayOwn && (
        <SheetRow
          icon="home-switch-outline"
          title={t('account.handOver.title')}
          sheet={(close) => <HandOverSheet member={adult} onClose={close} />}
        />
      )}
    </>
  );
}

interface Props {
  readonly member: Member;
  readonly onRemoved: () => void;
}

/** How a parent lets someone else in, changes what they see, or removes them. */
export function MemberAccess({ member, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwner = useSnapshot(({ household }) => household.ownerId === member.id);

  if (isOwner) return null;
  return (
    <>
      <SectionLabel label={t('family.access.title')} />
      {isChild(member) ? <ChildAccess child={member} /> : <AdultAccess adult={member} />}
      <SheetRow
        icon="account-remove-outline"
        tone="danger"
        title={t('family.access.remove')}
        sheet={(close) => (
          <DeletionSheet
            what={isChild(member) ? 'child' : 'adult'}
            name={member.displayName}
            onDelete={() => removeMember(member.id).then(onRemoved)}
            onClose={close}
          >
            {isParent(member) && (
              <Banner tone="warning" icon="login" text={t('family.logins.outlast')} />
            )}
          </DeletionSheet>
        )}
      />
    </>
  );
}
