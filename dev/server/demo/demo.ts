import type { Credentials } from '@pencilled/core/accounts';
import type { Day } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';
import { UNLOCK_HEADER, unlockSchema } from '@pencilled/core/unlock';
import type { Server } from '@pencilled/server/http/server';
import type { InjectOptions } from 'fastify';

import type { DemoPart } from '../../demo-logins';

export interface DemoPerson {
  readonly id: string;
  /** Calls the API as this person, unlocked. It throws on a refusal. */
  call(method: InjectOptions['method'], url: string, body?: object): Promise<unknown>;
}

/** A demo family while it is being filled, through the same API that its phones use. */
export interface Demo {
  readonly language: Language;
  readonly today: Day;
  person(part: DemoPart): DemoPerson;
  /** What is sent next seems sent this many hours ago. Zero is the present. */
  turnClockBack(hours: number): void;
  /** Lets the offline reader finish what was sent to it. */
  runQueuedJobs(): Promise<void>;
}

export function toDemoPerson(server: Server, credentials: Credentials): DemoPerson {
  async function send(request: InjectOptions): Promise<unknown> {
    const headers = { ...request.headers, authorization: `Bearer ${credentials.token}` };
    const response = await server.inject({ ...request, headers });
    if (response.statusCode >= 400) throw new Error(`${request.url} answered ${response.body}`);
    return response.body ? response.json() : undefined;
  }

  return {
    id: credentials.memberId,
    async call(method, url, body) {
      const unlock = await send({ method: 'POST', url: '/unlock', body: credentials });
      const headers = { [UNLOCK_HEADER]: unlockSchema.parse(unlock).unlockToken };
      return send({ method, url, body, headers });
    },
  };
}
