import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/calendar/RecordDetail';
import { AssistantGuide } from '@/components/chat/AssistantGuide';
import { Composer } from '@/components/chat/Composer';
import { Conversation } from '@/components/chat/Conversation';
import { QueuedLetters } from '@/components/chat/QueuedLetters';
import { ContactDetail } from '@/components/family/ContactDetail';
import { RememberedNotes } from '@/components/family/RememberedNotes';
import { AssistantLockedBanner } from '@/components/gate/AssistantLockedBanner';
import { AddLetterSheet } from '@/components/inbox/AddLetterSheet';
import { PrivateSpaceButton } from '@/components/pages/PrivateSpaceButton';
import { TwoPages } from '@/components/pages/TwoPages';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useRecordTitle } from '@/hooks/use-record-title';
import { useTwoPages } from '@/hooks/use-two-pages';
import { useWriting } from '@/hooks/use-writing';
import { familyChat } from '@/services/chats';
import { queueLetter } from '@/stores/uploads-store';
import { NOTES_PAGE, placeBesideChat } from '@/utils/citations';

function sendLetter(text: string): Promise<unknown> {
  return queueLetter({ text, inChat: true });
}

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages('list');
  const writing = useWriting(familyChat, sendLetter);
  const [isAttaching, setIsAttaching] = useState(false);
  const { selectedId, isSplit } = pages;
  const [kind, id] = selectedId?.split(':') ?? [];
  const recordTitle = useRecordTitle(selectedId);
  const guide = <AssistantGuide onChoose={writing.setDraft} />;

  function detail(): ReactNode {
    if (!selectedId) return isSplit && guide;
    if (kind === NOTES_PAGE) return <RememberedNotes />;
    if (kind === 'contact' && id) return <ContactDetail key={id} id={id} />;
    return <RecordDetail selectedId={selectedId} onClose={pages.close} />;
  }

  return (
    <>
      <TwoPages
        pages={pages}
        title={t('common.tabs.assistant')}
        actions={
          <>
            <IconButton
              icon="lightbulb-outline"
              label={t('chat.openNotes')}
              onPress={() => pages.select(NOTES_PAGE)}
            />
            <PrivateSpaceButton />
          </>
        }
        list={
          <>
            <AssistantLockedBanner />
            <Conversation writing={writing} placeOf={placeBesideChat}>
              {isSplit ? (
                <Notice
                  icon="forum-outline"
                  title={t('chat.empty.title')}
                  text={t('chat.empty.text')}
                />
              ) : (
                guide
              )}
            </Conversation>
            <QueuedLetters />
          </>
        }
        detailTitle={
          kind === NOTES_PAGE || kind === 'contact' ? t(`chat.pages.${kind}`) : recordTitle
        }
        detail={detail()}
      />
      <Composer
        writing={writing}
        label={t('chat.message')}
        placeholder={t('chat.placeholder')}
        style={{ width: pages.listWidth, display: isSplit || !selectedId ? 'flex' : 'none' }}
      >
        <IconButton
          icon="paperclip"
          label={t('chat.attach')}
          onPress={() => setIsAttaching(true)}
        />
      </Composer>
      {isAttaching && <AddLetterSheet inChat onClose={() => setIsAttaching(false)} />}
    </>
  );
}
