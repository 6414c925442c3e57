import { nothingSchema } from '@pencilled/core/fields';
import { type NewCode, newCodeSchema, type NewInvite } from '@pencilled/core/invites';
import type { AdultRole, NameAndColour, Profile } from '@pencilled/core/members';
import type { NoteEdit } from '@pencilled/core/notes';
import type { Edit } from '@pencilled/core/record-edits';

import { api, unlockedApi } from '@/services/api';

import { catchUp } from './live-updates';
import { withUnlock } from './lock-store';

export function saveChild(id: string, profile: Edit<Profile>): Promise<void> {
  return api.put(`/children/${id}`, nothingSchema, profile).then(catchUp);
}

export function saveProfile(id: string, profile: Edit<NameAndColour>): Promise<void> {
  return api.put(`/members/${id}/profile`, nothingSchema, profile).then(catchUp);
}

export function saveOwnProfile(profile: Edit<NameAndColour>): Promise<void> {
  return api.put('/profile', nothingSchema, profile).then(catchUp);
}

export function saveNote(id: string, note: NoteEdit): Promise<void> {
  return api.put(`/notes/${id}`, nothingSchema, note).then(catchUp);
}

export function deleteNote(id: string): Promise<void> {
  return api.delete(`/notes/${id}`).then(catchUp);
}

export function makeInvite(invite: NewInvite): Promise<NewCode> {
  return withUnlock(() => unlockedApi.post('/invites', newCodeSchema, invite));
}

export function makeChildCode(childId: string): Promise<NewCode> {
  return withUnlock(() => unlockedApi.post(`/children/${childId}/code`, newCodeSchema));
}

export function revokeCode(id: string): Promise<void> {
  return api.delete(`/codes/${id}`).then(catchUp);
}

export function signOutChild(childId: string): Promise<void> {
  return withUnlock(() => unlockedApi.delete(`/children/${childId}/devices`));
}

export async function endChildLogin(id: string): Promise<void> {
  await withUnlock(() => unlockedApi.delete(`/logins/${id}`));
  await catchUp();
}

export async function changeRole(id: string, role: AdultRole): Promise<void> {
  await withUnlock(() => unlockedApi.put(`/members/${id}/role`, nothingSchema, { role }));
  await catchUp();
}

export async function removeMember(id: string): Promise<void> {
  await withUnlock(() => unlockedApi.delete(`/members/${id}`));
  await catchUp();
}

export async function handOverHousehold(ownerId: string): Promise<void> {
  await withUnlock(() => unlockedApi.put('/household/owner', nothingSchema, { ownerId }));
  await catchUp();
}
