import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import { EditorContext } from '@/hooks/use-editor';

/** Holds a section's open editor, so that a lock or a link under it loses nothing that was typed. */
export function EditorHost({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  return (
    <EditorContext value={setSheet}>
      {children}
      {sheet}
    </EditorContext>
  );
}
