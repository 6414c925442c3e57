import { QueryClient } from '@tanstack/react-query';

/** A query whose key holds this is forgotten when the app locks. */
export const UNLOCKED = 'unlocked';

/**
 * Holds, in memory only, what loads on demand. A key starts with its topic, such as `inbox`.
 * Nothing goes stale by age: the socket says when to fetch again.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function refetchTopic(topic: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [topic] });
}

export function forgetUnlockedQueries(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(UNLOCKED) });
}
