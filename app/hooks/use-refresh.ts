import { useState } from 'react';

import { catchUp } from '@/stores/live-updates';

interface Refresh {
  readonly refreshing: boolean;
  readonly onRefresh: () => void;
}

/** The props that make a list refresh on a pull. */
export function useRefresh(): Refresh {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void catchUp().then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
