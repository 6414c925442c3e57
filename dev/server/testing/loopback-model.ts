import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

export interface LoopbackReply {
  readonly status?: number;
  /** A string is sent as it is, and anything else as JSON. */
  readonly body: unknown;
  /** Sends the body but never ends it. */
  readonly stalls?: boolean;
}

interface LoopbackRequest {
  readonly path: string;
  readonly headers: IncomingHttpHeaders;
  readonly body: string;
}

export interface LoopbackModel {
  /** For `AI_BASE_URL`. */
  readonly baseUrl: string;
  readonly requests: LoopbackRequest[];
  /** Sets the reply to every request from now on. */
  willReply(reply: LoopbackReply): void;
  /** Resolves when the next request has been replied to. */
  nextRequest(): Promise<unknown>;
  close(): Promise<unknown>;
}

/** A finished chat completion with this content, overlaid with other parts of its choice. */
export function completionOf(content: string | null, choice: object = {}): LoopbackReply {
  const message = { role: 'assistant', content, refusal: null };
  const choices = [{ index: 0, finish_reason: 'stop', message, ...choice }];
  return { body: { id: 'chatcmpl-1', object: 'chat.completion', choices } };
}

/** A server on this machine that speaks the OpenAI-compatible protocol, and says what it is told. */
export async function startLoopbackModel(): Promise<LoopbackModel> {
  const requests: LoopbackRequest[] = [];
  const replies = new EventEmitter();
  let reply: LoopbackReply = { status: 500, body: { error: { message: 'No reply was set' } } };

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    requests.push({ path: request.url ?? '', headers: request.headers, body });
    response.writeHead(reply.status ?? 200, { 'content-type': 'application/json' });
    response.write(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
    if (!reply.stalls) response.end();
    replies.emit('sent');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server has no port');

  return {
    requests,
    baseUrl: `http://127.0.0.1:${address.port}/v1`,
    willReply(next) {
      reply = next;
    },
    nextRequest: () => once(replies, 'sent'),
    close() {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
}
