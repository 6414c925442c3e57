import { type InboxItem, inboxPageSchema } from '@pencilled/core/inbox';
import { useInfiniteQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { useUploads } from '@/stores/uploads-store';
import type { QueuedLetter } from '@/utils/queued-letter';

import { useCan } from './use-snapshot';

export interface Inbox {
  /** What is still on the phone. Like the items, newest first. */
  readonly queued: QueuedLetter[];
  readonly items: InboxItem[];
  /** The items that wait for this member. */
  readonly waiting: InboxItem[];
  /** Whether a page is on its way, or failed to come. */
  readonly isIncomplete: boolean;
  readonly error: unknown;
  readonly refetch: () => void;
  readonly loadMore: () => void;
}

function isWaiting({ status, isAlreadySent }: InboxItem): boolean {
  return status === 'proposed' || (status === 'new' && !isAlreadySent);
}

export function useInbox(): Inbox {
  const mayDecide = useCan('decideProposals');
  const letters = useUploads((uploads) => uploads.letters);
  const query = useInfiniteQuery({
    queryKey: ['inbox', 'list'],
    queryFn: ({ pageParam: before }) => api.get('/inbox', inboxPageSchema, { before }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => page.next,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  return {
    items,
    waiting: mayDecide ? items.filter(isWaiting) : [],
    queued: letters.filter(({ id }) => !items.some((item) => item.id === id)).reverse(),
    isIncomplete: !query.data || query.isFetchingNextPage || query.isFetchNextPageError,
    error: query.error,
    refetch: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    loadMore() {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
  };
}
