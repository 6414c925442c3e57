import type { ReactNode } from 'react';

export function SignInStack(): ReactNode {
  return null;
}
