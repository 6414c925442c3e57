import type { ReactNode } from 'react';

import { QueuedRow } from '@/components/inbox/ItemRow';
import { goTo } from '@/stores/navigation-store';
import { useUploads } from '@/stores/uploads-store';

const LETTERS_SHOWN = 2;

/** The last letters for the chat that have not left the phone yet. The Inbox lists them all. */
export function QueuedLetters(): ReactNode {
  const letters = useUploads((uploads) => uploads.letters).filter((letter) => letter.inChat);
  return letters
    .slice(-LETTERS_SHOWN)
    .map((letter) => (
      <QueuedRow key={letter.id} letter={letter} onPress={() => goTo('inbox', letter.id)} />
    ));
}
