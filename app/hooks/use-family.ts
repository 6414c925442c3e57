import { type ChildLogin, childLoginSchema } from '@pencilled/core/accounts';
import { type IssuedCode, issuedCodeSchema } from '@pencilled/core/invites';
import { isParent, type Member } from '@pencilled/core/members';
import { type Note, noteSchema } from '@pencilled/core/notes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api';

import { useCan, useMembers, useSnapshot } from './use-snapshot';

export function useNotes(): UseQueryResult<Note[]> {
  return useQuery({ queryKey: ['notes'], queryFn: () => api.get('/notes', noteSchema.array()) });
}

export function useIssuedCodes(): UseQueryResult<IssuedCode[]> {
  return useQuery({
    queryKey: ['codes'],
    queryFn: () => api.get('/codes', issuedCodeSchema.array()),
  });
}

export function useChildLogins(childId: string): UseQueryResult<ChildLogin[]> {
  return useQuery({
    queryKey: ['logins', childId],
    queryFn: () => api.get(`/children/${childId}/logins`, childLoginSchema.array()),
  });
}

/** Those to whom this member could hand the household over. */
export function usePossibleOwners(): Member[] {
  const ownerId = useSnapshot(({ household }) => household.ownerId);
  const isOwner = useCan('ownHousehold');
  return useMembers().filter((member) => isOwner && isParent(member) && member.id !== ownerId);
}
