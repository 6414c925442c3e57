import type { MessagePage } from '@pencilled/core/chat';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ShownMessage, Writing } from './use-writing';

interface Messages {
  readonly query: UseInfiniteQueryResult<unknown>;
  /** Newest first, with those that are still on their way. */
  readonly messages: readonly ShownMessage[];
}

function joinPages({ pages }: InfiniteData<MessagePage>): ShownMessage[] {
  return pages.flatMap((page) => page.messages);
}

export function useMessages({
  chat,
  unsent,
  forget,
}: Pick<Writing, 'chat' | 'unsent' | 'forget'>): Messages {
  const query = useInfiniteQuery({
    queryKey: chat.queryKey,
    queryFn: ({ pageParam }: { pageParam?: string }) => chat.loadPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: joinPages,
  });
  const arrived = query.data;

  useEffect(() => {
    if (arrived) forget(arrived);
  }, [arrived, forget]);

  const onTheirWay = unsent.filter((message) => !arrived?.some(({ id }) => id === message.id));
  return { query, messages: [...onTheirWay, ...(arrived ?? [])] };
}
