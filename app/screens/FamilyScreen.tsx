import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactDetail } from '@/components/family/ContactDetail';
import { FamilyList } from '@/components/family/FamilyList';
import { MemberPage } from '@/components/family/MemberPage';
import { TwoPages } from '@/components/pages/TwoPages';
import { useCan, useChildren, useMember, useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';

/** With nobody chosen, the right page shows the first child's notes, or else one's own profile. */
function useFirstPageId(): string {
  const myId = useSnapshot(({ me }) => me.id);
  const [firstChild] = useChildren();
  return useCan('readChildNotes') && firstChild ? firstChild.id : myId;
}

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const firstPageId = useFirstPageId();
  const shownId = pages.selectedId ?? firstPageId;
  const member = useMember(shownId);

  return (
    <TwoPages
      pages={pages}
      title={t('common.tabs.family')}
      list={<FamilyList selectedId={pages.isSplit ? shownId : null} onSelect={pages.select} />}
      detailTitle={t('common.tabs.family')}
      detail={
        member ? (
          <MemberPage key={shownId} member={member} onRemoved={pages.close} />
        ) : (
          <ContactDetail key={shownId} id={shownId} onDeleted={pages.close} />
        )
      }
    />
  );
}
