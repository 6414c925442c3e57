import type { ReactNode } from 'react';

export function PrivateScreen(): ReactNode {
  return null;
}
