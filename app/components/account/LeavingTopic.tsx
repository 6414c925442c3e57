import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SheetRow } from '@/components/ui/SheetRow';
import { usePossibleOwners } from '@/hooks/use-family';
import { useCan } from '@/hooks/use-snapshot';
import { deleteAccount, deleteHousehold } from '@/stores/account';

import { DeletionSheet } from './DeletionSheet';
import { HandOverSheet } from './HandOverSheet';
import { SignOutSheet } from './SignOutSheet';

function OwnerWaysOut(): ReactNode {
  const { t } = useTranslation();
  const possibleOwners = usePossibleOwners();
  const advice = possibleOwners.length > 0 ? 'ownerFirst' : 'onlyParent';

  return (
    <>
      <Block>
        <Banner icon="home-account" text={t(`account.leaving.${advice}`)} />
      </Block>
      {possibleOwners.map((member) => (
        <SheetRow
          key={member.id}
          icon="home-switch-outline"
          title={t('account.handOver.title')}
          subtitle={t('account.handOver.to', { name: member.displayName })}
          sheet={(close) => <HandOverSheet member={member} onClose={close} />}
        />
      ))}
      <SheetRow
        icon="home-remove-outline"
        tone="danger"
        title={t('account.leaving.deleteHousehold')}
        subtitle={t('account.leaving.deleteHouseholdText')}
        sheet={(close) => (
          <DeletionSheet what="household" onDelete={deleteHousehold} onClose={close} />
        )}
      />
    </>
  );
}

export function LeavingTopic(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useCan('ownHousehold');
  const what = useCan('leaveHousehold') ? 'account' : 'childAccount';

  return (
    <RuledScroll>
      <PageHeading title={t('account.leaving.title')} />
      <SheetRow
        icon="logout"
        title={t('account.signOut.title')}
        subtitle={t('account.signOut.subtitle')}
        sheet={(close) => <SignOutSheet onClose={close} />}
      />
      <SectionLabel label={t('account.leaving.forGood')} />
      {isOwner ? (
        <OwnerWaysOut />
      ) : (
        <SheetRow
          icon="account-remove-outline"
          tone="danger"
          title={t('account.leaving.deleteAccount')}
          subtitle={t('account.leaving.deleteAccountText')}
          sheet={(close) => <DeletionSheet what={what} onDelete={deleteAccount} onClose={close} />}
        />
      )}
    </RuledScroll>
  );
}
