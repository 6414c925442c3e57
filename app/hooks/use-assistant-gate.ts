import type { AssistantBlock } from '@pencilled/core/snapshot';
import { useState } from 'react';

import { useHousehold } from '@/stores/household-store';
import { sync, useSync } from '@/stores/sync-store';
import { showFailure } from '@/stores/toast-store';
import { toFailure } from '@/utils/failure';

type Obstacle = AssistantBlock | 'offline';
type AssistantAction = () => unknown;

export interface AssistantGate {
  /** Runs the action, or holds it while `<AssistantGateSheet>` shows what is in the way. */
  readonly attempt: (action: AssistantAction) => void;
  readonly obstacle: Obstacle | undefined;
  /** Attempts the held action again. */
  readonly carryOn: () => void;
  readonly giveUp: () => void;
}

function findObstacle(): Obstacle | undefined {
  if (!useSync.getState().isOnline) return 'offline';
  return useHousehold.getState().snapshot?.me.assistantBlock ?? undefined;
}

export function useAssistantGate(): AssistantGate {
  const [held, setHeld] = useState<{ action: AssistantAction; obstacle: Obstacle }>();

  async function run(action: AssistantAction): Promise<void> {
    try {
      await action();
    } catch (error) {
      // The server may know of an obstacle that this phone has not heard of yet.
      await sync();
      const obstacle = findObstacle();
      if (obstacle === toFailure(error).code) setHeld({ action, obstacle });
      else showFailure(error);
    }
  }

  function attempt(action: AssistantAction): void {
    const obstacle = findObstacle();
    setHeld(obstacle && { action, obstacle });
    if (!obstacle) void run(action);
  }

  return {
    attempt,
    obstacle: held?.obstacle,
    carryOn: () => held && attempt(held.action),
    giveUp: () => setHeld(undefined),
  };
}
