import { createContext, type ReactElement, use } from 'react';

interface Editor {
  readonly open: (sheet: ReactElement) => void;
  readonly close: () => void;
}

export const EditorContext = createContext<((sheet: ReactElement | null) => void) | null>(null);

/** Opens a sheet that belongs to the section, and so outlives the row or page that opened it. */
export function useEditor(): Editor {
  const show = use(EditorContext);
  if (!show) throw new Error('An editor needs a section to open in');
  return { open: show, close: () => show(null) };
}
