import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LetterStatus } from '@/components/inbox/LetterStatus';
import { Button } from '@/components/ui/Button';
import { useInboxItem } from '@/hooks/use-inbox-item';
import { goTo } from '@/stores/navigation-store';

import { Bubble } from './Bubble';
import { InlineCards } from './InlineCards';

interface Props {
  readonly itemId: string;
  readonly isMine: boolean;
}

const CARDS_SHOWN = 3;

/** A letter in the chat, with its first cards for those who may open it. */
export function SentLetter({ itemId, isMine }: Props): ReactNode {
  const { t } = useTranslation();
  const cards = useInboxItem(itemId).item?.content?.proposals ?? [];

  return (
    <>
      <Bubble from={isMine ? 'me' : 'member'}>
        <LetterStatus itemId={itemId} />
      </Bubble>
      <InlineCards cards={cards.slice(0, CARDS_SHOWN)} />
      {cards.length > CARDS_SHOWN && (
        <Button
          kind="link"
          label={t('chat.moreCards', { number: cards.length - CARDS_SHOWN })}
          onPress={() => goTo('inbox', itemId)}
        />
      )}
    </>
  );
}
