import type { ReactNode } from 'react';

export function SetupStack(): ReactNode {
  return null;
}
