import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/chat/Composer';
import { Conversation } from '@/components/chat/Conversation';
import { AssistantLockedBanner } from '@/components/gate/AssistantLockedBanner';
import { LockButton } from '@/components/lock/LockButton';
import { TwoPages } from '@/components/pages/TwoPages';
import { BinderTabs } from '@/components/ui/BinderTabs';
import { Notice } from '@/components/ui/Notice';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { OwnDocuments } from '@/components/vault/OwnDocuments';
import { useCan } from '@/hooks/use-snapshot';
import type { Pages } from '@/hooks/use-two-pages';
import type { Writing } from '@/hooks/use-writing';
import { homeOf } from '@/utils/citations';

import { ClearChatButton } from './ClearChatButton';

type Tab = 'chat' | 'reminders' | 'documents';

interface Props {
  readonly pages: Pages;
  readonly writing: Writing;
  readonly reminders: ReactNode;
}

/** Reminders are the list, and the chat is its detail. Narrow, binder tabs turn between them. */
export function PrivatePages({ pages, writing, reminders }: Props): ReactNode {
  const { t } = useTranslation();
  const reader = useCan('shareRemindersWithParents') ? 'child' : 'adult';
  const hasVault = useCan('manageDocuments');
  const hasDocumentsHere = useCan('readDocuments') && !hasVault;
  const { selectedId, isSplit } = pages;
  const title = t('common.more.private.title');

  const extraTabs: Tab[] = hasDocumentsHere ? ['documents'] : [];
  const allTabs: Tab[] = ['chat', 'reminders', ...extraTabs];
  const rightTab = hasDocumentsHere && selectedId === 'documents' ? 'documents' : 'chat';
  const showsChat = rightTab === 'chat' && (isSplit || selectedId !== null);

  function binder(tabs: Tab[], open: Tab): ReactNode {
    return (
      <BinderTabs
        tabs={tabs.map((value) => ({ value, label: t(`chat.private.tabs.${value}`) }))}
        value={open}
        onChange={(tab) => (tab === 'reminders' ? pages.close() : pages.select(tab))}
      />
    );
  }

  const buttons = (
    <>
      {showsChat && <ClearChatButton writing={writing} />}
      <LockButton />
    </>
  );

  const chat = (
    <>
      <AssistantLockedBanner />
      <Conversation writing={writing} placeOf={homeOf}>
        <Notice
          icon="message-lock-outline"
          title={t(`chat.private.${reader}.emptyTitle`)}
          text={t(`chat.private.${reader}.emptyText`)}
        />
      </Conversation>
    </>
  );

  return (
    <>
      <TwoPages
        pages={pages}
        title={title}
        actions={buttons}
        tabs={binder(isSplit ? ['reminders'] : allTabs, 'reminders')}
        list={reminders}
        detailTitle={title}
        detailActions={!isSplit && buttons}
        detailTabs={binder(isSplit ? ['chat', ...extraTabs] : allTabs, rightTab)}
        detail={
          rightTab === 'chat' ? (
            chat
          ) : (
            <RuledScroll>
              <OwnDocuments />
            </RuledScroll>
          )
        }
      />
      <Composer
        writing={writing}
        label={t('chat.private.message')}
        placeholder={t(`chat.private.${reader}.placeholder`)}
        // Writing selects the chat, so that a fold keeps it in view.
        onType={selectedId ? undefined : () => pages.select('chat')}
        style={{
          width: pages.detailWidth,
          alignSelf: 'flex-end',
          display: showsChat ? 'flex' : 'none',
        }}
      />
    </>
  );
}
