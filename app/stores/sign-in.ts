import { credentialsSchema, type NewHousehold, newLoginSchema } from '@pencilled/core/accounts';
import { type Invitation, invitationSchema, type Joining } from '@pencilled/core/invites';

import { SETUP_STEPS } from '@/constants/onboarding';
import { api } from '@/services/api';
import { services } from '@/services/device/services';

import { signIn } from './session-store';
import { beginSetup } from './setup-store';

function fromThisPhone(body: object): object {
  return { ...body, deviceName: services().phone.name() };
}

export async function createHousehold(fields: Omit<NewHousehold, 'deviceName'>): Promise<void> {
  const login = await api.post('/households', newLoginSchema, fromThisPhone(fields));
  await beginSetup(login, SETUP_STEPS);
}

export function readInvitation(code: string): Promise<Invitation> {
  return api.post('/sign-in/invitation', invitationSchema, { code });
}

export async function joinHousehold(joining: Omit<Joining, 'deviceName'>): Promise<void> {
  const login = await api.post('/sign-in/invite', newLoginSchema, fromThisPhone(joining));
  await beginSetup(login, ['consent', 'recoveryCode']);
}

/** A child is asked for consent when they first use the assistant, which a parent must allow. */
export async function signInAsChild(code: string, claim: string): Promise<void> {
  const login = await api.post('/sign-in/child', newLoginSchema, fromThisPhone({ code, claim }));
  await beginSetup(login, ['recoveryCode']);
}

export async function signInByRecoveryCode(code: string): Promise<void> {
  await signIn(await api.post('/sign-in/recovery', credentialsSchema, fromThisPhone({ code })));
}
