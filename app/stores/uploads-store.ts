import { MAX_LETTER_CHARACTERS } from '@pencilled/core/limits';
import { z } from 'zod';
import { create } from 'zustand';

import { services } from '@/services/device/services';
import { removeFiles } from '@/services/prepare-files';
import { refetchTopic } from '@/services/queries';
import { sendLetter } from '@/services/send-letter';
import { storedValue } from '@/services/storage';
import { type Stop, stopAll } from '@/utils/emitter';
import { Failure, toFailure } from '@/utils/failure';
import type { LocalFile } from '@/utils/local-file';
import { oneAtATime } from '@/utils/one-at-a-time';
import { filesOfQueued, type QueuedLetter, storedLetterSchema } from '@/utils/queued-letter';

import { signOuts, useSession } from './session-store';
import { useSetup } from './setup-store';
import { syncs } from './sync-store';
import { showFailure } from './toast-store';

interface UploadsState {
  /** Oldest first. */
  readonly letters: readonly QueuedLetter[];
  readonly justSentId?: string;
}

interface NewLetter {
  readonly text?: string;
  /** Passing copies, which the queue takes over. */
  readonly files?: readonly LocalFile[];
  readonly inChat?: boolean;
}

const storedSchema = z.array(storedLetterSchema);
const stored = storedValue('uploads', storedSchema);

export const useUploads = create<UploadsState>(() => ({ letters: [] }));

function queued(): readonly QueuedLetter[] {
  return useUploads.getState().letters;
}

function setQueue(letters: readonly QueuedLetter[]): Promise<void> {
  useUploads.setState({ letters });
  return stored.save(storedSchema.parse(letters));
}

function mark(id: string, state: Pick<QueuedLetter, 'progress' | 'failure'>): void {
  const letters = queued().map((letter) => (letter.id === id ? { ...letter, ...state } : letter));
  useUploads.setState({ letters });
}

export async function removeQueuedLetter(letter: QueuedLetter): Promise<void> {
  await setQueue(queued().filter(({ id }) => id !== letter.id));
  await removeFiles(filesOfQueued(letter));
}

async function send(letter: QueuedLetter): Promise<void> {
  const { id } = letter;
  if (!queued().some((each) => each.id === id)) return;
  mark(id, { progress: 0, failure: undefined });
  try {
    const item = await sendLetter(letter, (progress) => mark(id, { progress }));
    useUploads.setState({ justSentId: item.status === 'new' ? id : undefined });
    // The list has the item before the queue lets it go, so that its row never blinks.
    await refetchTopic('inbox');
    await removeQueuedLetter(letter);
  } catch (error) {
    const failure = toFailure(error);
    mark(id, { progress: undefined, failure });
    // Whoever sent it from the chat is not looking at the Inbox.
    if (letter.inChat && !letter.failure) showFailure(failure);
  }
}

/** Sends, one at a time, all but what the server refused. Set-up comes first: it asks for consent. */
const sendQueued = oneAtATime(async () => {
  if (!useSession.getState().credentials || useSetup.getState().isSettingUp) return;
  for (const letter of queued()) {
    if (!letter.failure || letter.failure.code === 'offline') await send(letter);
  }
});

/** Nothing waits for an upload, least of all a sync. */
function startSending(): void {
  void sendQueued();
}

export function retryQueuedLetter({ id }: QueuedLetter): void {
  mark(id, { failure: undefined });
  startSending();
}

/** Stores a letter on the phone and starts sending it. Gives the id that its item will have. */
export async function queueLetter({
  text = '',
  files = [],
  inChat = false,
}: NewLetter): Promise<string> {
  if (text.length > MAX_LETTER_CHARACTERS) throw new Failure('textTooLong');
  const { phone, files: disk } = services();
  const letter = {
    id: phone.randomId(),
    inChat,
    loginId: useSession.getState().credentials?.loginId ?? null,
    createdAt: phone.now().toISOString(),
    textFile: text ? await disk.keepText(text) : null,
    files: await Promise.all(files.map((file) => disk.keep(file))),
  };
  await setQueue([...queued(), letter]);
  startSending();
  return letter.id;
}

/** True once, for the item that this phone sent last, if it arrived unread. */
export function takeJustSent(id: string): boolean {
  const isJustSent = useUploads.getState().justSentId === id;
  if (isJustSent) useUploads.setState({ justSentId: undefined });
  return isJustSent;
}

async function forgetQueue(): Promise<void> {
  const files = queued().flatMap(filesOfQueued);
  useUploads.setState({ letters: [] }, true);
  await Promise.all([stored.remove(), removeFiles(files)]);
}

export async function startUploads(): Promise<Stop> {
  useUploads.setState({ letters: (await stored.load()) ?? [] }, true);
  const ourLoginId = useSession.getState().credentials?.loginId;
  for (const letter of queued()) {
    if (letter.loginId && letter.loginId !== ourLoginId) await removeQueuedLetter(letter);
  }
  return stopAll([
    syncs.on(startSending),
    useSetup.subscribe(startSending),
    signOuts.on(forgetQueue),
  ]);
}
