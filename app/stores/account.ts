import { newRecoveryCodeSchema } from '@pencilled/core/accounts';
import { nothingSchema } from '@pencilled/core/fields';

import { api, unlockedApi } from '@/services/api';
import { refetchTopic } from '@/services/queries';

import { withUnlock } from './lock-store';
import { useSession, wipePhone } from './session-store';
import { sync } from './sync-store';

export async function makeRecoveryCode(): Promise<string> {
  const made = await withUnlock(() => unlockedApi.post('/recovery-code', newRecoveryCodeSchema));
  void sync();
  return made.recoveryCode;
}

export async function markRecoveryCodeSaved(recoveryCode: string): Promise<void> {
  await api.post('/recovery-code/saved', nothingSchema, { recoveryCode });
  await sync();
}

export async function signOutDevice(deviceId: string): Promise<void> {
  await api.delete(`/devices/${deviceId}`);
  await refetchTopic('devices');
}

export async function signOut(): Promise<void> {
  await api.delete(`/devices/${useSession.getState().credentials?.deviceId}`);
  await wipePhone();
}

export async function deleteAccount(): Promise<void> {
  await withUnlock(() => unlockedApi.delete('/account'));
  await wipePhone();
}

export async function deleteHousehold(): Promise<void> {
  await withUnlock(() => unlockedApi.delete('/household'));
  await wipePhone();
}
