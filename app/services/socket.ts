import { type Frame, frameSchema, SOCKET_PROTOCOL } from '@pencilled/core/frames';

import { waitBeforeRetry } from '@/utils/backoff';
import type { Stop } from '@/utils/emitter';

import { services } from './device/services';

interface Handlers {
  onOpen(): void;
  onFrame(frame: Frame): void;
  onClose(): void;
}

/** Keeps a socket open until it is stopped. */
export function keepSocketOpen(token: string, handlers: Handlers): Stop {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function open(): void {
    const url = `${services().apiUrl.replace(/^http/, 'ws')}/socket`;
    socket = new WebSocket(url, [SOCKET_PROTOCOL, token]);
    socket.onopen = () => {
      failures = 0;
      handlers.onOpen();
    };
    socket.onmessage = ({ data }) => {
      const frame = frameSchema.safeParse(JSON.parse(data)).data;
      if (frame) handlers.onFrame(frame);
    };
    socket.onerror = () => {
      failures += 1;
    };
    socket.onclose = () => {
      retry = setTimeout(open, waitBeforeRetry(failures));
      handlers.onClose();
    };
  }

  open();
  return () => {
    clearTimeout(retry);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
