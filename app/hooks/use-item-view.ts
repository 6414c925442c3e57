import { useState } from 'react';

import type { Quoted } from '@/utils/letter-passages';

interface View {
  readonly tab: 'cards' | 'letter';
  readonly form: 'text' | 'original';
  /** The quote that was last asked for. */
  readonly sought?: Quoted;
  /** Counts the askings, so that asking for the same quote again finds it again. */
  readonly searches: number;
}

export interface ItemView extends View {
  readonly showTab: (tab: View['tab']) => void;
  readonly showForm: (form: View['form']) => void;
  readonly showQuote: (quote: Quoted) => void;
}

const FIRST_VIEW: View = { tab: 'cards', form: 'text', searches: 0 };

/** Which part of the selected item is in view. Each item opens on its cards. */
export function useItemView(itemId: string | null): ItemView {
  const [kept, setKept] = useState({ itemId, view: FIRST_VIEW });
  if (kept.itemId !== itemId) setKept({ itemId, view: FIRST_VIEW });
  const { view } = kept;
  const change = (part: Partial<View>): void => setKept({ itemId, view: { ...view, ...part } });

  return {
    ...view,
    showTab: (tab) => change({ tab }),
    showForm: (form) => change({ form }),
    showQuote: (sought) =>
      change({ tab: 'letter', form: 'text', sought, searches: view.searches + 1 }),
  };
}
