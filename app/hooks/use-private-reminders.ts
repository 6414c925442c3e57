import { nothingSchema } from '@pencilled/core/fields';
import { type Reminder, remindersSchema } from '@pencilled/core/reminders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unlockedApi } from '@/services/api';
import { queryClient, refetchTopic, UNLOCKED } from '@/services/queries';
import { showFailure } from '@/stores/toast-store';

const TOPIC = 'reminders';
const OWN_KEY = [TOPIC, UNLOCKED, 'own'];

export function useOwnReminders(): UseQueryResult<Reminder[]> {
  return useQuery({
    queryKey: OWN_KEY,
    queryFn: () => unlockedApi.get('/private/reminders', remindersSchema),
  });
}

export function useChildReminders(childId: string): UseQueryResult<Reminder[]> {
  return useQuery({
    queryKey: [TOPIC, UNLOCKED, childId],
    queryFn: () => unlockedApi.get(`/members/${childId}/reminders`, remindersSchema),
  });
}

export async function savePrivateReminder({ id, ...body }: Reminder): Promise<void> {
  await unlockedApi.put(`/private/reminders/${id}`, nothingSchema, body);
  await refetchTopic(TOPIC);
}

export async function deletePrivateReminder(id: string): Promise<void> {
  await unlockedApi.delete(`/private/reminders/${id}`);
  await refetchTopic(TOPIC);
}

function show(reminder: Reminder): void {
  queryClient.setQueryData<Reminder[]>(OWN_KEY, (list) =>
    list?.map((each) => (each.id === reminder.id ? reminder : each)),
  );
}

/** The tick shows at once, and is taken back if the server never gets it. */
export function tickPrivateReminder(reminder: Reminder): void {
  const ticked = { ...reminder, done: !reminder.done };
  show(ticked);
  savePrivateReminder(ticked).catch((error: unknown) => {
    show(reminder);
    showFailure(error);
  });
}
