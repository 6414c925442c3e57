import { isPastedLetter, type Message } from '@pencilled/core/chat';
import { MAX_MESSAGE_CHARACTERS } from '@pencilled/core/limits';
import { useState } from 'react';

import type { Chat } from '@/services/chats';
import { services } from '@/services/device/services';
import { sync } from '@/stores/sync-store';
import { Failure, toFailure } from '@/utils/failure';

import { type AssistantGate, useAssistantGate } from './use-assistant-gate';
import { useSnapshot } from './use-snapshot';

/** A message as this phone shows it, which may be before the server has it. */
export interface ShownMessage extends Message {
  readonly sendingError?: unknown;
}

export interface Writing {
  readonly chat: Chat;
  readonly gate: AssistantGate;
  readonly draft: string;
  /** Newest first. */
  readonly unsent: readonly ShownMessage[];
  readonly setDraft: (text: string) => void;
  readonly send: () => void;
  readonly retry: (message: ShownMessage) => void;
  /** For messages that have come back from the server, or were cleared. */
  readonly forget: (messages: readonly Message[]) => void;
}

function newMessage(authorId: string, text: string): Message {
  const { phone } = services();
  return {
    id: phone.randomId(),
    authorId,
    text,
    inboxItemId: null,
    status: 'waiting',
    error: null,
    answer: null,
    cards: [],
    createdAt: phone.now().toISOString(),
  };
}

/**
 * What a person has typed into a chat and the server does not have yet. It lives in memory only.
 * Call it above the lock, so that it is still there after one.
 */
export function useWriting(chat: Chat, sendLetter?: (text: string) => Promise<unknown>): Writing {
  const gate = useAssistantGate();
  const myId = useSnapshot(({ me }) => me.id);
  const [draft, setDraft] = useState('');
  const [unsent, setUnsent] = useState<readonly ShownMessage[]>([]);

  function deliver({ id, text }: Message): void {
    const note = (sendingError: unknown): void =>
      setUnsent((all) => all.map((each) => (each.id === id ? { ...each, sendingError } : each)));
    note(undefined);
    chat.send(id, text).catch((error: unknown) => {
      note(error);
      // Learns what stands in the way, so that Retry can show it.
      void sync();
    });
  }

  async function sendDraft(): Promise<void> {
    const text = draft.trim();
    if (sendLetter && isPastedLetter(text)) {
      await sendLetter(text);
    } else {
      if (text.length > MAX_MESSAGE_CHARACTERS) throw new Failure('messageTooLong');
      const message = newMessage(myId, text);
      setUnsent((all) => [message, ...all]);
      deliver(message);
    }
    setDraft('');
  }

  function retry(message: ShownMessage): void {
    const { id, sendingError } = message;
    // Only another try can tell whether the connection is back.
    if (toFailure(sendingError).code === 'offline') return deliver(message);
    gate.attempt(() => (sendingError ? deliver(message) : chat.askAgain(id)));
  }

  function forget(messages: readonly Message[]): void {
    setUnsent((all) => {
      const left = all.filter((message) => !messages.some(({ id }) => id === message.id));
      return left.length === all.length ? all : left;
    });
  }

  return {
    chat,
    gate,
    draft,
    unsent,
    setDraft,
    retry,
    forget,
    send: () => gate.attempt(sendDraft),
  };
}
