import { EventEmitter, once } from 'node:events';

import type { ErrorCode } from '@pencilled/core/errors';
import type { Model } from '@pencilled/server/model/model';
import { Refusal } from '@pencilled/server/refusal';

export interface ModelCall {
  readonly method: string;
  readonly input: unknown;
}

export type Scripted = { readonly answer: unknown } | { readonly failure: ErrorCode };

export interface ScriptedModel {
  readonly model: Model;
  readonly calls: ModelCall[];
  script(method: string, scripted: Scripted): void;
  hold(): void;
  release(): void;
  reset(): void;
}

/** Records every call. Gives a fixed answer where a test set one, and otherwise the reader's. */
export function createScriptedModel(reader: Model): ScriptedModel {
  const calls: ModelCall[] = [];
  const scripts = new Map<string, Scripted[]>();
  const gate = new EventEmitter();
  let isHeld = false;

  async function respond(method: string, input: unknown, signal: AbortSignal): Promise<unknown> {
    calls.push({ method, input });
    const scripted = scripts.get(method)?.shift();
    if (isHeld) await once(gate, 'release');
    if (!scripted) return Reflect.get(reader, method)(input, signal);
    if ('failure' in scripted) throw new Refusal(scripted.failure);
    return scripted.answer;
  }

  function release(): void {
    isHeld = false;
    gate.emit('release');
  }

  return {
    calls,
    release,
    model: new Proxy(reader, { get: (_reader, method: string) => respond.bind(null, method) }),
    script: (method, scripted) => scripts.set(method, [...(scripts.get(method) ?? []), scripted]),
    hold() {
      isHeld = true;
    },
    reset() {
      release();
      scripts.clear();
      calls.length = 0;
    },
  };
}
