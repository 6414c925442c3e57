import { create } from 'zustand';

import type { Stop } from '@/utils/emitter';

export const useSetup = create(() => ({ isSettingUp: false }));

export function startSetup(): Stop {
  return () => {};
}
