import { type ItemDetail, itemDetailSchema } from '@pencilled/core/inbox';
import { useQuery } from '@tanstack/react-query';

import { api, unlockedApi } from '@/services/api';
import { UNLOCKED } from '@/services/queries';
import { useLock } from '@/stores/lock-store';
import { useUploads } from '@/stores/uploads-store';
import { toFailure } from '@/utils/failure';
import type { QueuedLetter } from '@/utils/queued-letter';

export interface ItemLookup {
  /** Given while the letter is still on the phone. */
  readonly queued?: QueuedLetter;
  readonly item?: ItemDetail;
  readonly error: unknown;
  readonly refetch: () => unknown;
}

export function useInboxItem(id: string | null): ItemLookup {
  const queued = useUploads(({ letters }) => letters.find((letter) => letter.id === id));
  const isUnlocked = useLock((lock) => lock.isUnlocked);
  const plain = useQuery({
    queryKey: ['inbox', 'item', id],
    queryFn: () => api.get(`/inbox/${id}`, itemDetailSchema),
    enabled: id !== null && !queued,
  });
  const opensDocument = isUnlocked && plain.data?.subject === 'identityDocument';
  const unlocked = useQuery({
    queryKey: ['inbox', 'item', id, UNLOCKED],
    queryFn: () => unlockedApi.get(`/inbox/${id}`, itemDetailSchema),
    enabled: opensDocument,
  });

  const { data, error, refetch } = opensDocument ? unlocked : plain;
  // A failed fetch keeps the last answer, which is right for no signal but not for a deleted item.
  const isGone = toFailure(error).code === 'notFound';
  return { queued, item: isGone ? undefined : data, error, refetch };
}
