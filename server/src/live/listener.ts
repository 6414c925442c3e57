import pg from 'pg';

import type { Dependencies } from '../context';
import { describeFailure } from '../failures';
import { type Broadcast, broadcastSchema, CHANNEL } from './publish';

const RETRY_MS = 500;

export interface Listener {
  isListening(): boolean;
  stop(): Promise<void>;
}

interface Handlers {
  onBroadcast(broadcast: Broadcast): void;
  /** Broadcasts may be missed from now until it is listening again. */
  onInterrupted(): void;
}

/** Listens to every process's broadcasts on a connection of its own, and reopens a cut one. */
export async function listen({ pool, log }: Dependencies, handlers: Handlers): Promise<Listener> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isListening = false;

  function reopenSoon(): void {
    isListening = false;
    handlers.onInterrupted();
    retry = setTimeout(() => void open(), RETRY_MS);
  }

  function report(error: unknown): void {
    log.warn(describeFailure(error), 'not listening for changes');
  }

  /** During an upgrade, a newer process may broadcast something that this one does not know. */
  function passOn({ payload = '' }: pg.Notification): void {
    try {
      handlers.onBroadcast(broadcastSchema.parse(JSON.parse(payload)));
    } catch (error) {
      log.warn(describeFailure(error), 'broadcast not passed on');
    }
  }

  async function open(): Promise<void> {
    client = new pg.Client(pool.options);
    client.on('error', report);
    client.once('end', reopenSoon);
    client.on('notification', passOn);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      isListening = true;
    } catch (error) {
      report(error);
      await client.end();
    }
  }

  await open();
  return {
    isListening: () => isListening,
    stop: () => {
      clearTimeout(retry);
      client.off('end', reopenSoon);
      return client.end();
    },
  };
}
