import { errorBodySchema, errorCodeSchema } from '@pencilled/core/errors';
import { UNLOCK_HEADER } from '@pencilled/core/unlock';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { createEmitter } from '@/utils/emitter';
import { Failure } from '@/utils/failure';

import { services } from './device/services';
import { parseStored } from './storage';

/** Each call checks its answer against the schema, and rejects with a `Failure`. */
export interface Api {
  send<Data = unknown>(request: AxiosRequestConfig): Promise<AxiosResponse<Data>>;
  get<Answer>(path: string, answer: z.ZodType<Answer>, query?: object): Promise<Answer>;
  getBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  post<Answer>(path: string, answer: z.ZodType<Answer>, body?: unknown): Promise<Answer>;
  put<Answer>(path: string, answer: z.ZodType<Answer>, body?: unknown): Promise<Answer>;
  delete(path: string): Promise<void>;
}

const TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;

/** A later server may refuse with a code that this app does not know. It was still reached. */
const refusalSchema = errorBodySchema.extend({ code: errorCodeSchema.catch('serverFault') });

/** Both live in memory. The session store and the lock store set them. */
export const tokens: { session?: string; unlock?: string } = {};

/** After each request: whether our server answered it. */
export const reachability = createEmitter<boolean>();
/** Each refusal of a request that was made with the present session. */
export const refusals = createEmitter<Failure>();

function sessionHeaders(): Record<string, string> {
  return tokens.session ? { authorization: `Bearer ${tokens.session}` } : {};
}

export function unlockedHeaders(): Record<string, string> {
  return { ...sessionHeaders(), [UNLOCK_HEADER]: tokens.unlock ?? '' };
}

/** An error page that is not in our format comes from a proxy, so the server was not reached. */
function failureOf(error: unknown): Failure {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  const refusal =
    response?.config.responseType === 'arraybuffer'
      ? parseStored(refusalSchema, new TextDecoder().decode(response.data))
      : refusalSchema.safeParse(response?.data).data;
  return refusal ? new Failure(refusal.code, refusal.details) : new Failure('offline');
}

async function sendWithSession<Data>(request: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const { session } = tokens;
  const outcome = await axios
    .request<Data>({
      baseURL: services().apiUrl,
      timeout: TIMEOUT_MS,
      validateStatus: (status) => status < 400,
      ...request,
      headers: { ...sessionHeaders(), ...request.headers },
    })
    .catch(failureOf);

  // An answer that outlives its session belongs to nobody on this phone.
  if (session !== tokens.session) throw new Failure('signedOut');
  void reachability.emit(!(outcome instanceof Failure && outcome.code === 'offline'));
  if (!(outcome instanceof Failure)) return outcome;
  void refusals.emit(outcome);
  throw outcome;
}

async function sendUnlocked<Data>(request: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const { unlock } = tokens;
  if (!unlock) throw new Failure('locked');
  const headers = { ...unlockedHeaders(), ...request.headers };
  const response = await sendWithSession<Data>({ ...request, headers });
  // An answer that arrives after a lock is dropped.
  if (unlock !== tokens.unlock) throw new Failure('locked');
  return response;
}

function createApi(send: Api['send']): Api {
  async function ask<Answer>(
    answer: z.ZodType<Answer>,
    request: AxiosRequestConfig,
  ): Promise<Answer> {
    const { data } = await send(request);
    return answer.parse(data === '' ? undefined : data);
  }

  return {
    send,
    get: (url, answer, params) => ask(answer, { method: 'GET', url, params }),
    post: (url, answer, data = {}) => ask(answer, { method: 'POST', url, data }),
    put: (url, answer, data = {}) => ask(answer, { method: 'PUT', url, data }),
    async getBytes(url) {
      const request = { url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
      return new Uint8Array((await send<ArrayBuffer>(request)).data);
    },
    async delete(url) {
      await send({ method: 'DELETE', url });
    },
  };
}

export const api = createApi(sendWithSession);
/** For the routes that need unlock. */
export const unlockedApi = createApi(sendUnlocked);
