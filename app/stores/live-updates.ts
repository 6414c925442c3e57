import type { Frame } from '@pencilled/core/frames';

import { services } from '@/services/device/services';
import { queryClient, refetchTopic } from '@/services/queries';
import { keepSocketOpen } from '@/services/socket';
import { type Stop, stopAll } from '@/utils/emitter';

import { useSession } from './session-store';
import { sync } from './sync-store';

/** One letter sends a burst of frames, which this gathers into one fetch. */
const GATHER_MS = 15;

/** Fetches all that may have changed. A pull on any list does the same. */
export async function catchUp(): Promise<void> {
  await Promise.all([sync(), queryClient.invalidateQueries()]);
}

function fetchWhatChanged(heard: ReadonlySet<Frame['type']>): void {
  if (heard.has('household.changed')) return void catchUp();
  if (heard.has('item.status')) void refetchTopic('inbox');
  // A chat shows letters and cards too, so every frame concerns it.
  void refetchTopic('chat');
}

function followChanges(token: string): Stop {
  const heard = new Set<Frame['type']>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    fetchWhatChanged(heard);
    heard.clear();
  }

  const closeSocket = keepSocketOpen(token, {
    onOpen: catchUp,
    // The server closes a socket on a removal or a new role. A sync finds out which.
    onClose: sync,
    onFrame({ type }) {
      if (heard.size === 0) timer = setTimeout(flush, GATHER_MS);
      heard.add(type);
    },
  });
  void sync();
  return stopAll([closeSocket, () => clearTimeout(timer)]);
}

export function startLiveUpdates(): Stop {
  const { appEvents } = services();
  let stopFollowing: Stop | undefined;

  function reconnect(): void {
    stopFollowing?.();
    const { credentials } = useSession.getState();
    stopFollowing = credentials && followChanges(credentials.token);
  }

  reconnect();
  return stopAll([
    useSession.subscribe(reconnect),
    appEvents.onAppState((state) => state === 'active' && reconnect()),
    appEvents.onConnection(reconnect),
    () => stopFollowing?.(),
  ]);
}
