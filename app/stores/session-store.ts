import { type Credentials, credentialsSchema } from '@pencilled/core/accounts';
import { create } from 'zustand';

import { api, refusals, tokens } from '@/services/api';
import { services } from '@/services/device/services';
import { markInstalled, wasReinstalled } from '@/services/installation';
import { queryClient } from '@/services/queries';
import { parseStored } from '@/services/storage';
import { createEmitter, type Stop } from '@/utils/emitter';

import { showFailure } from './toast-store';

const CREDENTIALS_KEY = 'credentials';

export const useSession = create<{ credentials?: Credentials }>(() => ({}));

/** Whatever keeps family data on the phone listens to this, and erases it. */
export const signOuts = createEmitter<Credentials>();

function adopt(credentials: Credentials | undefined): void {
  tokens.session = credentials?.token;
  queryClient.clear();
  useSession.setState({ credentials });
}

export async function signIn(credentials: Credentials): Promise<void> {
  await markInstalled();
  await services().secureStore.write(CREDENTIALS_KEY, JSON.stringify(credentials));
  adopt(credentials);
}

/** Forgets the session and all that came with it. It does not tell the server. */
export async function wipePhone(): Promise<void> {
  const { credentials } = useSession.getState();
  if (!credentials) return;
  adopt(undefined);
  await Promise.all([services().secureStore.remove(CREDENTIALS_KEY), signOuts.emit(credentials)]);
}

/** People delete the app before they pass a phone on, so a new install starts signed out. */
async function loadCredentials(): Promise<Credentials | undefined> {
  const { secureStore } = services();
  const stored = parseStored(credentialsSchema, await secureStore.read(CREDENTIALS_KEY));
  if (!stored || !(await wasReinstalled())) return stored;

  await secureStore.remove(CREDENTIALS_KEY);
  const headers = { authorization: `Bearer ${stored.token}` };
  // If this fails, the device only lingers in its owner's list: nobody holds its token.
  api
    .send({ method: 'DELETE', url: `/devices/${stored.deviceId}`, headers })
    .catch(() => undefined);
  return undefined;
}

export async function startSession(): Promise<Stop> {
  adopt(await loadCredentials());

  const stopListening = refusals.on((failure) => {
    if (failure.code !== 'signedOut') return;
    showFailure(failure);
    wipePhone().catch(showFailure);
  });
  return () => {
    stopListening();
    adopt(undefined);
  };
}
